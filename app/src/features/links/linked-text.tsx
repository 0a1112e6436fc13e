import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { splitAtUrls } from './text-links';
import { useOpenUrl } from './use-open-url';
import { Text } from '../../ui';

type TextOptions = Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'selectable'>;

interface LinkedTextProps extends TextOptions {
  text: string;
  /** A link receives its own touches, so it has to repeat the handler of a pressable parent. */
  onLinkLongPress?: () => void;
}

/** Renders `text` with its http and https URLs as links. */
export function LinkedText({
  text,
  variant,
  color,
  selectable,
  onLinkLongPress,
}: LinkedTextProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Text variant={variant} color={color} selectable={selectable}>
      {splitAtUrls(text).map((segment, index) =>
        segment.isUrl ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            color={color}
            onPress={() => openUrl(segment.text)}
            onLongPress={onLinkLongPress}
            style={styles.link}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
