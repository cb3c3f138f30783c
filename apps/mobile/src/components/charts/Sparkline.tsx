import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const WIDTH = 120;
const HEIGHT = 56;
const DOT_RADIUS = 5;

/** A decorative trend line that scales to its container's width. It needs two values. */
export function Sparkline({ values }: { values: number[] }): ReactNode {
  const { colors } = useTheme();
  const lastValue = values.at(-1);
  if (values.length < 2 || lastValue === undefined) return null;
  const scaleX = scaleLinear([0, values.length - 1], [DOT_RADIUS, WIDTH - DOT_RADIUS]);
  const scaleY = scaleLinear([Math.min(...values), Math.max(...values)], [HEIGHT - DOT_RADIUS, DOT_RADIUS]);
  const points = values.map((value, index) => `${scaleX(index)},${scaleY(value)}`).join(' ');
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMaxYMid meet"
    >
      <Polyline
        points={points}
        fill="none"
        stroke={colors.highlight}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={WIDTH - DOT_RADIUS} cy={scaleY(lastValue)} r={DOT_RADIUS} fill={colors.highlight} />
    </Svg>
  );
}
