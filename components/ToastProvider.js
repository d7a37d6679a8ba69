import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { CONTROL_HEIGHT, FLOATING_SHADOW, PAGE_MARGIN, RADII, SPACING } from '../constants/layout';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { ToastContext } from '../hooks/useToast';
import Icon from './Icon';
import Text from './Text';
import TextButton from './TextButton';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
// Clears the tab bar with its timer, and a screen's footer button.
const BOTTOM_OFFSET = 108;

export default function ToastProvider({ children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          role="status"
          style={[
            styles.toast,
            { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET },
            !toast.action && styles.passive,
          ]}
        >
          {toast.isError && <Icon name="alert-circle" color="dangerBorder" />}
          <Text color="onNavy" numberOfLines={toast.isError ? undefined : 2} style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <TextButton label={toast.action.label} color="onNavyAccent" onPress={runAction} />
          )}
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.navy,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
});
