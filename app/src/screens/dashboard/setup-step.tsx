import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  type ButtonProps,
  Column,
  Icon,
  Row,
  Text,
  createStyles,
  radii,
  sizes,
  spacing,
} from '../../ui';

interface SetupStepProps {
  stepNumber: number;
  /** The steps before it are done. */
  currentStepNumber: number;
  isLast?: boolean;
  title: string;
  description: string;
  /** Shown while this is the current step. */
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function SetupStep({
  stepNumber,
  currentStepNumber,
  isLast,
  title,
  description,
  action,
}: SetupStepProps): ReactElement {
  const styles = useStyles();
  const isDone = stepNumber < currentStepNumber;
  const isCurrent = stepNumber === currentStepNumber;
  return (
    <Row gap="md" align="stretch">
      <Column aria-hidden align="center">
        <View
          style={[styles.marker, isCurrent && styles.currentMarker, isDone && styles.doneMarker]}
        >
          {isDone ? (
            <Icon source={Check} size={16} color="background" strokeWidth={2.4} />
          ) : (
            <Text
              variant="captionStrong"
              color={isCurrent ? 'accent' : 'textSecondary'}
              allowFontScaling={false}
            >
              {stepNumber}
            </Text>
          )}
        </View>
        {!isLast && <View style={[styles.connector, isDone && styles.doneConnector]} />}
      </Column>
      <Column isFlexible gap="md" style={styles.content}>
        <Column
          accessible
          aria-label={isDone ? `${title}, done` : title}
          accessibilityHint={description}
        >
          <Text variant={isCurrent ? 'bodyStrong' : 'body'}>{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Column>
        {isCurrent && action && <Button {...action} />}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.chip,
    height: sizes.chip,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.mark,
  },
  currentMarker: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  doneMarker: { borderColor: colors.accent, backgroundColor: colors.accent },
  connector: { flex: 1, width: 1.5, backgroundColor: colors.divider },
  doneConnector: { backgroundColor: colors.accent },
  content: { paddingTop: 2, paddingBottom: spacing.lg },
}));
