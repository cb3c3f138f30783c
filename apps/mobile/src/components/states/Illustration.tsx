import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';

export function Illustration({ icon }: { icon: LucideIcon }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={140} height={140}>
        <Circle cx={70} cy={70} r={68} fill={colors.highlight} opacity={0.28} />
        <Rect
          x={14}
          y={26}
          width={84}
          height={100}
          rx={14}
          fill={colors.highlight}
          transform="rotate(-8 56 76)"
        />
        <Rect
          x={26}
          y={18}
          width={92}
          height={104}
          rx={14}
          fill={colors.surface}
          stroke={colors.onSurface}
          strokeWidth={2.5}
        />
        <Rect x={42} y={92} width={60} height={5} rx={2.5} fill={colors.neutralBar} />
        <Rect x={51} y={103} width={42} height={5} rx={2.5} fill={colors.neutralBar} />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} size={44} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { position: 'absolute', left: 50, top: 36 } });
