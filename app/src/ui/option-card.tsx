import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { type ColorName, createStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  descriptionColor?: ColorName;
  isSelected: boolean;
  onPress: () => void;
}

/** A bordered radio button with a title and an explanation. */
export function OptionCard({
  title,
  description,
  descriptionColor = 'textSecondary',
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        source={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'text' : 'inputBorder'}
      />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {description ? (
          <Text variant="caption" color={descriptionColor}>
            {description}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    padding: spacing.md + 1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selectedCard: { padding: spacing.md, borderWidth: 2, borderColor: colors.text },
}));
