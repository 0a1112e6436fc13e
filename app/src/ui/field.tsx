import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { createStyles, radii, sizes, spacing } from './theme';
import { useAnnouncement } from './use-announcement';
import { ScrollToViewContext } from './use-scroll-to-view';

export interface FieldProps {
  label: string;
  /** For a control whose name is already displayed next to it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export interface FieldRefProps {
  /** Takes react-hook-form's `field.ref`. Its `focus` scrolls to the first invalid field on submit. */
  ref?: Ref<{ focus(): void }>;
}

interface FieldFrameProps extends FieldProps, FieldRefProps {
  counter?: { count: number; limit: number };
  children: ReactNode;
}

/** The label, counter, hint and error around any form control. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  counter,
  ref,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  const frameRef = useRef<ComponentRef<typeof View>>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView?.(frameRef.current) }));
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={frameRef} style={styles.field}>
      {!isLabelHidden && (
        <Row gap="sm" justify="space-between">
          <Text variant="captionStrong" style={styles.label}>
            {label}
            {isOptional && (
              <Text variant="caption" color="textSecondary">
                {' (optional)'}
              </Text>
            )}
          </Text>
          {counter && (
            <Text
              variant="caption"
              color={counter.count > counter.limit ? 'danger' : 'textSecondary'}
              isTabular
            >
              {`${counter.count}/${counter.limit}`}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outlined box of a control. The thicker border takes its extra pixel from the padding. */
export const useFieldStyles = createStyles((colors) => ({
  field: { gap: 6 },
  label: { flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  emphasizedBox: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.text,
  },
  invalidBox: { borderColor: colors.danger },
}));
