import type { ReactElement } from 'react';

import { LinkedText } from '../../features/links/linked-text';
import { Column, Text, createStyles, radii } from '../../ui';

export const PHOTO_WIDTH = 200;

const TEXT_COLORS = { own: 'background', peer: 'text', erased: 'textSecondary' } as const;

interface BubbleProps {
  text: string;
  variant: keyof typeof TEXT_COLORS;
  onLinkLongPress?: () => void;
}

export function Bubble({ text, variant, onLinkLongPress }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={[styles.bubble, styles[variant]]}>
      <LinkedText text={text} color={TEXT_COLORS[variant]} onLinkLongPress={onLinkLongPress} />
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
  own: { backgroundColor: colors.text },
  peer: { backgroundColor: colors.surface },
  erased: { borderWidth: 1, borderColor: colors.divider },
}));
