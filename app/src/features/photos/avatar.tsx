import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from './photo';
import { TONE_COLORS, Text, type Tone, radii, useColors } from '../../ui';

const AVATAR_TONES: Tone[] = ['warning', 'accent', 'info', 'success'];

interface AvatarProps {
  name: string;
  /** A user's avatar or a store's banner. Without one, the name's initial is drawn. */
  imageUrl: string | null;
  size: number;
}

export function Avatar({ name, imageUrl, size }: AvatarProps): ReactElement {
  const colors = useColors();
  if (imageUrl) {
    return (
      <View style={{ width: size }}>
        <Photo image={{ url: imageUrl }} width={size} aspectRatio={1} radius={size / 2} />
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.divider }]} />
      </View>
    );
  }

  const [initial = ''] = name.toUpperCase();
  const tone = AVATAR_TONES[(initial.codePointAt(0) ?? 0) % AVATAR_TONES.length] ?? 'neutral';
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant="title"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.6, marginTop: size * 0.1 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  // A photograph can have the colour of the background at its edge.
  outline: { borderWidth: 1, borderRadius: radii.pill },
});
