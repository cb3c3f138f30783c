import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../states/EmptyState';

export function EmptyScope(): ReactNode {
  const { t } = useTranslation('results');
  return <EmptyState icon={CalendarSearch} title={t('scope.emptyTitle')} message={t('scope.emptyMessage')} />;
}
