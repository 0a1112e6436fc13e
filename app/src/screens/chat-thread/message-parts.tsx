import type { ReactElement } from 'react';

import { Column, Text, createStyles, radii } from '../../ui';

export const PHOTO_WIDTH = 200;

const TEXT_COLORS = { own: 'background', peer: 'text', erased: 'textSecondary' } as const;

interface BubbleProps {
  text: string;
  variant: keyof typeof TEXT_COLORS;
}

export function Bubble({ text, variant }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={[styles.bubble, styles[variant]]}>
      {/* A long press on the other member's message opens its menu instead of a selection. */}
      <Text color={TEXT_COLORS[variant]} selectable={variant === 'own'}>
        {text}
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
  own: { backgroundColor: colors.text },
  peer: { backgroundColor: colors.surface },
  erased: { borderWidth: 1, borderColor: colors.divider },
}));
