import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { CHART_HEIGHT, createChartLayout, type ChartPoint } from '@netrota/core/domain/chartLayout';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { ChartAxes } from './ChartAxes';
import { ChartSeries } from './ChartSeries';

interface LineChartProps {
  /** Oldest first. */
  points: ChartPoint[];
  /** The top of the vertical axis, which starts at 0 or at the lowest negative value. */
  maxValue: number;
  color: ColorName;
  formatValue: (value: number) => string;
}

/** A line chart whose tooltip follows the finger. */
export function LineChart({ points, maxValue, color, formatValue }: LineChartProps): ReactNode {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = Math.min(touchedIndex, points.length - 1);
  const [firstPoint, selectedPoint, lastPoint] = [points[0], points[selectedIndex], points.at(-1)];
  if (!firstPoint || !selectedPoint || !lastPoint) return null;

  const layout = createChartLayout(points, maxValue, width);
  const selectedX = layout.scaleX(selectedIndex);
  const selectNearestPoint = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedIndex(Math.round(layout.scaleX.invert(nativeEvent.locationX)));

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.chartSummary', {
        count: points.length,
        first: formatValue(firstPoint.value),
        last: formatValue(lastPoint.value),
      })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      style={styles.chart}
    >
      {width > 0 && (
        <View pointerEvents="none">
          <ChartAxes points={points} layout={layout} />
          <ChartSeries points={points} layout={layout} color={colors[color]} selectedIndex={selectedIndex} />
          {/* The two spacers place the tooltip over the point and keep it inside the chart. */}
          <Row style={styles.tooltipTrack}>
            <View style={{ flexGrow: selectedX }} />
            <Row style={styles.tooltip}>
              <AppText variant="badge" color="onInverse" numberOfLines={1} ellipsizeMode="middle">
                {`${selectedPoint.title} · ${formatValue(selectedPoint.value)}`}
              </AppText>
            </Row>
            <View style={{ flexGrow: width - selectedX }} />
          </Row>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  chart: { height: CHART_HEIGHT },
  tooltipTrack: { position: 'absolute', top: 0, left: 0, right: 0 },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: colors.surfaceInverse,
  },
}));
