import { type ReactElement, type ReactNode, createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding } from './screen';
import { Text } from './text';
import { createStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './touchable';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const TOAST_DURATION_MS = 5000;
/** Clears a tab bar or an action bar. */
const TOAST_BOTTOM_OFFSET = 76;

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns `showToast`, for a result that is not visible on the screen. */
export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottom = useBottomPadding() + TOAST_BOTTOM_OFFSET;
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.container, { bottom }]}>
          <View style={styles.toast}>
            <Text color="background" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                hitSlop={spacing.md}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <Text variant="bodyStrong" color="background" style={styles.action}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
