import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { CoachMessage } from '@netrota/core/api/coach';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_FADE_TIMING = { duration: 480 };

export function MessageBubble({ role, text }: Pick<CoachMessage, 'role' | 'text'>): ReactNode {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles[role]]}>
      <AppText
        variant="system"
        color={role === 'user' ? 'onPrimary' : 'onSurface'}
        accessibilityHint={t(`senders.${role}`)}
        selectable
      >
        {text}
      </AppText>
    </View>
  );
}

function TypingDot({ delayMs }: { delayMs: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withDelay(delayMs, withRepeat(withTiming(0.35, DOT_FADE_TIMING), -1, true))),
    [opacity, delayMs],
  );
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingBubble(): ReactNode {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  return (
    <Row accessible role="status" aria-label={t('typing')} gap="xs" style={[styles.bubble, styles.assistant]}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    maxWidth: '86%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs, backgroundColor: colors.primary },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill, backgroundColor: colors.outline },
}));
