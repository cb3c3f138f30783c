import type { ReactNode } from 'react';
import Svg, { G, Line, Text } from 'react-native-svg';
import {
  CHART_HEIGHT,
  CHART_MARGINS,
  Y_TICK_COUNT,
  type ChartLayout,
  type ChartPoint,
} from '@netrota/core/domain/chartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export function ChartAxes({ points, layout }: { points: ChartPoint[]; layout: ChartLayout }): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { width, scaleX, scaleY, labelledIndexes } = layout;
  const labelProps = { fontFamily: FONTS.medium, fontSize: 11, fill: colors.onSurfaceMuted };
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {scaleY.ticks(Y_TICK_COUNT).map((tick) => (
        <G key={tick}>
          <Line
            x1={CHART_MARGINS.left - 10}
            x2={width}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={tick === 0 ? colors.neutralBar : colors.divider}
          />
          <Text x={CHART_MARGINS.left - 18} y={scaleY(tick) + 4} textAnchor="end" {...labelProps}>
            {formatNumber(tick)}
          </Text>
        </G>
      ))}
      {labelledIndexes.map((index) => (
        <Text key={index} x={scaleX(index)} y={CHART_HEIGHT - 4} textAnchor="middle" {...labelProps}>
          {points[index]?.axisLabel}
        </Text>
      ))}
    </Svg>
  );
}
