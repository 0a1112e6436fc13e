import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { TONE_COLORS, type Tone, radii, spacing, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  tone: Tone;
  title: string;
  description?: string;
  icon?: IconSource;
  /** Actions, under the text. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  description,
  icon = CircleAlert,
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(tone === 'danger' ? [title, description].filter(Boolean).join('. ') : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Icon source={icon} size={21} color={foreground} />
      <Column isFlexible>
        <Text variant="bodyStrong" color={tone === 'neutral' ? 'text' : foreground}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color={foreground}>
            {description}
          </Text>
        ) : null}
        {children ? (
          <Row gap="sm" isWrapping style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
  actions: { marginTop: spacing.sm },
});
