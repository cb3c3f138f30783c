import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useFormatter } from '../../hooks/useFormatter';
import { getStrengthTone } from '../../theme/strengthAppearance';

export function ScoreBadge({ score }: { score: number }): ReactNode {
  const { t } = useTranslation('quizzes');
  const { formatNumber } = useFormatter();
  return <Badge label={t('scoreValue', { score: formatNumber(score) })} tone={getStrengthTone(score)} />;
}
