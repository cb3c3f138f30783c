import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { useToday } from '../../../hooks/useTurkeyClock';

export function HomeworkBadge({ isDone, dueDate }: { isDone: boolean; dueDate: string }): ReactNode {
  const { t } = useTranslation('school');
  const today = useToday();
  if (isDone) return <Badge tone="success" label={t('homework.states.done')} />;
  if (dueDate < today) return <Badge tone="error" label={t('homework.states.overdue')} />;
  return <Badge tone="warning" label={t('homework.states.pending')} />;
}
