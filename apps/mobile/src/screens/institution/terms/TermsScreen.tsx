import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Term, TermFields } from '@netrota/core/api/institution';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { createDefaultTerms } from '@netrota/core/domain/terms';
import { Badge } from '../../../components/Badge';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useInstitution } from '../../../hooks/queries/useInstitution';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../../navigation/routes';
import { containsDate } from './containsDate';

/** The default term that follows the last of `terms`, or that covers `today` if there is none. */
function proposeNextTerm(terms: Term[], today: string): TermFields {
  const lastTerm = terms.at(-1);
  const startDate = lastTerm ? addDaysToDate(lastTerm.endDate, 1) : today;
  const defaultTerm = createDefaultTerms(startDate).find((term) => startDate <= term.endDate);
  return { name: '', endDate: startDate, ...defaultTerm, startDate };
}

export function TermsScreen({ navigation }: ScreenProps<'Terms'>): ReactNode {
  const { t } = useTranslation('institution');
  const { formatDate } = useFormatter();
  const today = useToday();
  const institutionQuery = useInstitution();

  function openNewTerm(): void {
    navigation.navigate('TermForm', { term: proposeNextTerm(institutionQuery.data?.terms ?? [], today) });
  }

  function renderTerm(term: Term): ReactNode {
    return (
      <ListRow
        title={term.name}
        subtitle={`${formatDate(term.startDate, 'long')} – ${formatDate(term.endDate, 'long')}`}
        badge={containsDate(term, today) && <Badge tone="highlight" label={t('terms.current')} />}
        onPress={() => navigation.navigate('TermForm', { term })}
      />
    );
  }

  const addButton = (
    <IconButton variant="primary" icon={Plus} accessibilityLabel={t('terms.add')} onPress={openNewTerm} />
  );
  const empty = (
    <EmptyState
      icon={CalendarRange}
      title={t('terms.emptyTitle')}
      message={t('terms.emptyMessage')}
      action={{ label: t('terms.add'), icon: Plus, onPress: openNewTerm }}
    />
  );
  return (
    <Screen
      header={
        <StackHeader title={t('links.Terms.title')} subtitle={t('links.Terms.hint')} action={addButton} />
      }
    >
      <QueryView query={institutionQuery} skeleton={['rows']}>
        {({ terms }) => (
          <ScreenList items={terms} getKey={(term) => term.id} renderItem={renderTerm} empty={empty} />
        )}
      </QueryView>
    </Screen>
  );
}
