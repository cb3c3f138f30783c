import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { PressableScale } from './PressableScale';

export function SegmentedControl<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurfaceMuted'} align="center">
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - INSET,
  },
  selected: { backgroundColor: colors.primary },
}));
