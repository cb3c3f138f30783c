import { area, line } from 'd3-shape';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import {
  CHART_HEIGHT,
  CHART_MARGINS,
  type ChartLayout,
  type ChartPoint,
} from '@netrota/core/domain/chartLayout';
import { useTheme } from '../../theme/useTheme';

const DRAW_DURATION_MS = 500;
const MAX_DOT_COUNT = 16;

interface ChartSeriesProps {
  points: ChartPoint[];
  layout: ChartLayout;
  color: string;
  selectedIndex: number;
}

export function ChartSeries({
  points,
  layout: { width, scaleX, scaleY },
  color,
  selectedIndex,
}: ChartSeriesProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const drawProgress = useSharedValue(0);
  const clipStyle = useAnimatedStyle(() => ({ width: width * drawProgress.get() }));
  useEffect(() => drawProgress.set(withTiming(1, { duration: DRAW_DURATION_MS })), [drawProgress]);

  const getX = (_: ChartPoint, index: number): number => scaleX(index);
  const getY = (point: ChartPoint): number => scaleY(point.value);
  const createReferencePath = line(getX, (point) => scaleY(point.referenceValue ?? 0)).defined(
    (point) => typeof point.referenceValue === 'number',
  );
  const selectedX = scaleX(selectedIndex);
  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <View style={{ width }}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={color} stopOpacity={0.22} />
              <Stop offset={1} stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={area(getX, scaleY(0), getY)(points) ?? ''} fill={`url(#${gradientId})`} />
          <Line
            x1={selectedX}
            x2={selectedX}
            y1={CHART_MARGINS.top - 10}
            y2={CHART_HEIGHT - CHART_MARGINS.bottom}
            stroke={colors.outline}
            strokeOpacity={0.5}
          />
          <Path
            d={createReferencePath(points) ?? ''}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
          <Path
            d={line(getX, getY)(points) ?? ''}
            fill="none"
            stroke={color}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {points.map((point, index) => {
            const isSelected = index === selectedIndex;
            if (!isSelected && points.length > MAX_DOT_COUNT) return null;
            return (
              <Circle
                key={index}
                cx={scaleX(index)}
                cy={getY(point)}
                r={isSelected ? 6 : 4}
                fill={isSelected ? color : colors.surface}
                stroke={isSelected ? colors.surface : color}
                strokeWidth={2}
              />
            );
          })}
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ clip: { position: 'absolute', overflow: 'hidden' } });
