import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Term } from '@netrota/core/api/institution';
import { Badge } from '../../../components/Badge';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useInstitution } from '../../../hooks/queries/useInstitution';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTurkeyClock';
import { containsDate } from '../../institution/terms/containsDate';

export function TermChooser({ onChoose }: { onChoose: (term: Term) => void }): ReactNode {
  const { t } = useTranslation('imports');
  const { formatDate } = useFormatter();
  const today = useToday();
  const institutionQuery = useInstitution();

  function renderTerm(term: Term): ReactNode {
    const isCurrent = containsDate(term, today);
    return (
      <ListRow
        title={term.name}
        subtitle={`${formatDate(term.startDate, 'short')} – ${formatDate(term.endDate, 'short')}`}
        leading={<IconTile icon={CalendarRange} color="violet" />}
        trailing={isCurrent && <Badge tone="success" label={t('reportCards.currentTerm')} />}
        onPress={() => onChoose(term)}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('reportCards.title')} subtitle={t('reportCards.chooseTerm')} />}>
      <QueryView query={institutionQuery} skeleton={['rows']}>
        {({ terms }) => (
          <ScreenList
            items={[...terms].reverse()}
            getKey={(term) => term.id}
            renderItem={renderTerm}
            empty={
              <EmptyState
                icon={CalendarRange}
                title={t('reportCards.noTermsTitle')}
                message={t('reportCards.noTermsMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
