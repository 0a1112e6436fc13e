import type { ReactElement } from 'react';

import { splitAtUrls } from './message-links';
import { useOpenUrl } from '../../features/links/use-open-url';
import { Column, Text, createStyles, radii } from '../../ui';

export const PHOTO_WIDTH = 200;

const TEXT_COLORS = { own: 'background', peer: 'text', erased: 'textSecondary' } as const;

interface BubbleProps {
  text: string;
  variant: keyof typeof TEXT_COLORS;
  /** A link receives its own touches, so it has to repeat the handler of the bubble's parent. */
  onLinkLongPress?: () => void;
}

export function Bubble({ text, variant, onLinkLongPress }: BubbleProps): ReactElement {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const color = TEXT_COLORS[variant];
  return (
    <Column style={[styles.bubble, styles[variant]]}>
      <Text color={color}>
        {splitAtUrls(text).map((segment, index) =>
          segment.isUrl ? (
            <Text
              key={index}
              role="link"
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
    </Column>
  );
}

export function MessageCaption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.sheet,
  },
  link: { textDecorationLine: 'underline' },
  own: { backgroundColor: colors.text },
  peer: { backgroundColor: colors.surface },
  erased: { borderWidth: 1, borderColor: colors.divider },
}));
