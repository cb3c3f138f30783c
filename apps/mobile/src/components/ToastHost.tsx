import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

function ToastCard({ text, tone }: { text?: string; tone: 'success' | 'error' }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" justify="center" style={[styles.toast, styles[tone]]}>
      <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
      <AppText variant="label" color={tone}>
        {text}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard text={text1} tone="success" />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard text={text1} tone="error" />,
};

/** Shows the toasts of `showToast`. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
  // The margins keep the header's buttons reachable while the toast is shown.
  success: {
    marginHorizontal: SPACING.xl + MIN_TOUCH_SIZE,
    backgroundColor: colors.successFill,
    borderColor: colors.success,
  },
  error: { backgroundColor: colors.errorFill, borderColor: colors.error },
}));
