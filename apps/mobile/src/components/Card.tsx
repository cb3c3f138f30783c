import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, type SpacingName } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  /** `summary` is the dark card that leads a screen; its text uses the `onInverse` colours. */
  variant?: 'surface' | 'summary' | 'highlight';
  gap?: SpacingName;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'surface',
  gap,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], gap && { gap: SPACING[gap] }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </PressableScale>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with dividers. For a long list, use `ScreenList`. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg, borderRadius: RADII.card },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: '0 2px 8px rgba(26, 26, 46, 0.04)',
  },
  summary: { backgroundColor: colors.surfaceInverse, borderRadius: RADII.summary },
  highlight: { backgroundColor: colors.highlightFill, borderWidth: 1, borderColor: `${colors.highlight}80` },
  list: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
