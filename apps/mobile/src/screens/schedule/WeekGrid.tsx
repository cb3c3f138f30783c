import { addDaysToDate } from '@netrota/core/domain/dates';
import { WEEKDAYS, type HourTimes } from '@netrota/core/domain/schedule';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useTurkeyClock';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { CELL_INSET, CELL_RADIUS } from './GridTile';
import { useLessonFormatter } from './useLessonFormatter';

const HOUR_LABEL_WIDTH = 36;
const CARD_PADDING = 6;
const CARD_FRAME_WIDTH = 2 * (CARD_PADDING + 1);
const MIN_CARD_WIDTH = HOUR_LABEL_WIDTH + WEEKDAYS.length * MIN_TOUCH_SIZE + CARD_FRAME_WIDTH;

interface WeekGridProps {
  hours: readonly number[];
  /** The slots or lessons in the grid. An hour's label shows its start if they agree on it. */
  items: readonly HourTimes[];
  /** Adds the days of the month to the header, and highlights today. */
  weekStart?: string;
  renderCell: (weekday: number, hour: number) => ReactNode;
}

function DayLabel({ weekday, weekStart }: { weekday: number; weekStart?: string }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { formatWeekday } = useLessonFormatter();
  const today = useToday();
  const date = weekStart && addDaysToDate(weekStart, weekday - 1);
  const color = date === today ? 'onHighlight' : 'onSurface';
  return (
    <View style={[styles.day, date === today && styles.today]}>
      <AppText variant="tiny" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {formatWeekday(weekday, 'shortWeekday')}
      </AppText>
      {date ? (
        <AppText variant="rowTitle" color={color}>
          {formatDate(date, 'dayOfMonth')}
        </AppText>
      ) : null}
    </View>
  );
}

function HourLabel({ hour, items }: { hour: number; items: readonly HourTimes[] }): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const [start, otherStart] = new Set(items.filter((item) => item.hour === hour).map((item) => item.start));
  return (
    <View style={styles.hour}>
      <AppText variant="badge">{hour}</AppText>
      {start && !otherStart ? (
        <AppText variant="tiny" color="onSurfaceMuted" numberOfLines={1} adjustsFontSizeToFit>
          {formatTime(start)}
        </AppText>
      ) : null}
    </View>
  );
}

/**
 * A table of the seven days by lesson hour. Its cells keep the minimum touch size: on a narrow phone it
 * extends into the screen margins, and then scrolls horizontally.
 */
export function WeekGrid({ hours, items, weekStart, renderCell }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const cardWidth = Math.max(windowWidth - 2 * SPACING.lg, MIN_CARD_WIDTH);
  return (
    <Card style={[styles.grid, { width: Math.min(cardWidth, windowWidth) }]}>
      <ScrollView horizontal bounces={false}>
        <View style={{ width: cardWidth - CARD_FRAME_WIDTH }}>
          <View style={styles.row}>
            <View style={styles.hour} />
            {WEEKDAYS.map((weekday) => (
              <DayLabel key={weekday} weekday={weekday} weekStart={weekStart} />
            ))}
          </View>
          {hours.map((hour) => (
            <View key={hour} style={styles.row}>
              <HourLabel hour={hour} items={items} />
              {WEEKDAYS.map((weekday) => (
                <View key={weekday} style={styles.cell}>
                  {renderCell(weekday, hour)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { alignSelf: 'center', paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row' },
  hour: { width: HOUR_LABEL_WIDTH, justifyContent: 'center', paddingLeft: 2 },
  day: {
    flex: 1,
    margin: CELL_INSET,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: CELL_RADIUS,
  },
  today: { backgroundColor: colors.highlight },
  cell: { flex: 1, minHeight: 62 },
}));
