import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { Icon } from './Icon';

const SIZE = 28;
const SPRING = { duration: 250, dampingRatio: 0.6 };

/** The circle of a checkbox. The pressable that contains it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isChecked ? 1 : 0,
    transform: [{ scale: withSpring(isChecked ? 1 : 0.5, SPRING) }],
  }));
  return (
    <View style={[styles.circle, styles.outline]}>
      <Animated.View style={[styles.circle, styles.fill, animatedStyle]}>
        <Icon icon={Check} color="surface" size={18} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { borderWidth: 2, borderColor: colors.outline },
  fill: { backgroundColor: colors.success },
}));
