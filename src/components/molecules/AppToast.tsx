import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { brand } from '../../theme/colors';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon } from '../../theme/icons';
import { layout, radii, spacing } from '../../theme/metrics';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

const SLIDE_MS = 200;
const ICONS = { success: CircleCheckIcon, info: InfoIcon, error: CircleAlertIcon };
type ToastType = keyof typeof ICONS;

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast(type: ToastType, message: string | undefined): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={[layout.row, styles.toast]}>
      <AppIcon icon={ICONS[type]} color={type === 'error' ? 'onNavyWarning' : 'limeLight'} />
      <AppText variant="label" color="white">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('success', text1),
  info: ({ text1 }) => renderToast('info', text1),
  error: ({ text1 }) => renderToast('error', text1),
};

export function AppToast(): ReactElement {
  const animationConfig = { type: 'timing', duration: useReducedMotion() ? 0 : SLIDE_MS } as const;
  return (
    <Toast
      animationConfig={animationConfig}
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: brand.indigo,
  },
});
