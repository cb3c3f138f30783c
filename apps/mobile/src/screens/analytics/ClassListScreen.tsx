import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/headers/TabHeader';
import { DEFAULT_LAST_EXAM_COUNT } from '../../components/results/ScopeSelector';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useClassAverages } from '../../hooks/queries/useAnalytics';
import { ClassCard } from './ClassCard';

/** A teacher's Classes tab. */
export function ClassListScreen(): ReactNode {
  const { t } = useTranslation(['analytics', 'common']);
  const averagesQuery = useClassAverages(DEFAULT_LAST_EXAM_COUNT);
  return (
    <Screen header={<TabHeader title={t('common:tabs.classes')} />}>
      <QueryView query={averagesQuery} skeleton={['chart', 'chart']}>
        {(classes) => (
          <ScreenList
            layout="cards"
            items={classes}
            getKey={(averages) => averages.classId}
            renderItem={(averages) => <ClassCard averages={averages} />}
            empty={
              <EmptyState icon={Users} title={t('classes.emptyTitle')} message={t('classes.emptyMessage')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
