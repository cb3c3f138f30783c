import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { PressableScale } from './PressableScale';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Wraps onto several lines, as in a sheet. By default the chips scroll from one screen edge to the other. */
  isWrapping?: boolean;
}

export function ChipGroup<Value>({ options, value, onChange, isWrapping }: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function scrollChipIntoView({ x, width }: LayoutRectangle): void {
    if (x + width > windowWidth)
      scrollRef.current?.scrollTo({ x: x - (windowWidth - width) / 2, animated: false });
  }

  const chips = (
    <View role="radiogroup" style={[styles.group, isWrapping ? styles.wrapping : styles.scrollContent]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => {
              if (isSelected) scrollChipIntoView(nativeEvent.layout);
            }}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurface'}>
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
  if (isWrapping) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  scrollContent: { paddingHorizontal: SPACING.lg },
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
