import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { getStrengthTone } from '../../theme/strengthAppearance';
import { Badge } from '../Badge';

export function RateBadge({ percent }: { percent: number }): ReactNode {
  const { formatPercent } = useFormatter();
  return <Badge label={formatPercent(percent)} tone={getStrengthTone(percent)} />;
}
