import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { useModalLock } from './useModalLock';

const ANIMATION_DURATION_MS = 220;

export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
  /** Called after the closing animation, when it is safe to open a system picker or share sheet. */
  onHidden?: () => void;
}

interface SheetProps extends SheetControl {
  title: string;
  /** Mounted only while the sheet is shown, so its state starts afresh each time. It must not contain a sheet. */
  children: ReactNode;
  footer?: ReactNode;
  /** Set it when `children` is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
}

function SheetPanel({ title, children, footer, hasOwnScroll, isOpen, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        !isOpen && styles.closing,
        {
          marginTop: insets.top + SPACING.xl,
          paddingBottom: Math.max(keyboardHeight, insets.bottom) + SPACING.md,
        },
      ]}
    >
      <Row gap="md" style={styles.section}>
        <AppText role="heading" variant="heading" isFlexible>
          {title}
        </AppText>
        <IconButton variant="muted" icon={X} accessibilityLabel={t('close')} onPress={onClose} />
      </Row>
      {hasOwnScroll ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <Column gap="lg" style={styles.section}>
            {children}
          </Column>
        </ScrollView>
      )}
      {footer && (
        <Column gap="sm" style={styles.section}>
          {footer}
        </Column>
      )}
    </View>
  );
}

/** A bottom sheet. It covers toasts, so a form inside it shows its errors inline. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, onHidden, title } = props;
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const { hasLock, releaseLock } = useModalLock(isOpen);
  // react-native-modal treats a duration of 0 as its default.
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;

  // The keyboard of the screen below would otherwise stay open and take half of the sheet's height.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!hasLock) return null;
  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => {
        releaseLock();
        onHidden?.();
      }}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.5}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.summary,
    borderTopRightRadius: RADII.summary,
  },
  // A second tap during the closing animation would repeat the sheet's action.
  closing: { pointerEvents: 'none' },
  section: { paddingHorizontal: SPACING.lg },
}));
