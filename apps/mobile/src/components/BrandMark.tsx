import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

export function BrandMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 84 84">
      <Rect width={84} height={84} rx={20} fill={colors.surfaceInverse} />
      <Path
        d="M21 61 32 30 49 55 61 25"
        fill="none"
        stroke={colors.highlight}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={61} cy={24} r={8} fill={colors.onInverse} />
    </Svg>
  );
}
