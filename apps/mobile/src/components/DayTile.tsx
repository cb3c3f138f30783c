import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { listWeekDates } from '@netrota/core/domain/dates';
import { AppText } from './AppText';
import { Row } from './Layout';
import { PressableScale } from './PressableScale';
import { useFormatter } from '../hooks/useFormatter';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { joinDetails } from '../utils/joinDetails';

// The space between two tiles belongs to their touch targets.
const TILE_INSET = 3;

interface DayTileProps {
  day: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  /** States for screen readers what `children` shows. */
  description?: string;
  children?: ReactNode;
}

export function DayTile({ day, role, isSelected, onPress, description, children }: DayTileProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      aria-label={joinDetails(formatDate(day, 'withWeekday'), description)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.tile, isSelected && styles.selected]}>
        <AppText
          variant="tiny"
          color={isSelected ? 'onPrimary' : 'onSurfaceMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDate(day, 'shortWeekday')}
        </AppText>
        <AppText
          variant="heading"
          color={isSelected ? 'onPrimary' : 'onSurface'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDate(day, 'dayOfMonth')}
        </AppText>
        {children}
      </View>
    </PressableScale>
  );
}

interface DayRowProps {
  weekStart: string;
  role: ViewProps['role'];
  /** Returns a `DayTile` with `day` as its key. */
  renderDay: (day: string) => ReactNode;
}

export function DayRow({ weekStart, role, renderDay }: DayRowProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Row role={role} style={isCompact ? styles.compactRow : styles.row}>
      {listWeekDates(weekStart).map(renderDay)}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { marginHorizontal: -TILE_INSET },
  // Seven touch targets need 308 of a narrow phone's 320 points, so the row extends into the screen margins.
  compactRow: { marginHorizontal: -10 },
  target: { flex: 1, paddingHorizontal: TILE_INSET },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
