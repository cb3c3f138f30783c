import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge } from '../Badge';

interface ChangeBadgeProps {
  /** A change in net; `null` renders nothing. */
  change: number | null;
  isOnSummaryCard?: boolean;
}

export function ChangeBadge({ change, isOnSummaryCard }: ChangeBadgeProps): ReactNode {
  const { formatSignedNet } = useFormatter();
  if (change === null) return null;
  const label = formatSignedNet(change);
  if (change < 0) return <Badge label={label} tone="error" icon={TrendingDown} />;
  if (change === 0) return <Badge label={label} tone="neutral" icon={Equal} />;
  return <Badge label={label} tone={isOnSummaryCard ? 'highlight' : 'success'} icon={TrendingUp} />;
}
