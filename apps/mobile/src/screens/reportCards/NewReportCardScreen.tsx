import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Institution } from '@netrota/core/api/institution';
import { StackHeader } from '../../components/headers/StackHeader';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useInstitution } from '../../hooks/queries/useInstitution';
import { useToday } from '../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../navigation/routes';
import { createNewDraft } from './reportCardDraft';
import { ReportCardForm } from './ReportCardForm';

export function NewReportCardScreen({ route }: ScreenProps<'NewReportCard'>): ReactNode {
  const { t } = useTranslation('reportCards');
  const { studentId, studentName, existingCards } = route.params;
  const today = useToday();
  const institutionQuery = useInstitution();

  function renderForm({ terms }: Institution): ReactNode {
    const unusedTerms = terms.filter((term) => existingCards.items.every((card) => card.termId !== term.id));
    if (unusedTerms.length === 0) {
      return (
        <ScreenScroll>
          <EmptyState icon={CalendarCheck} title={t('noTerm.title')} message={t('noTerm.message')} />
        </ScreenScroll>
      );
    }
    const draft = createNewDraft(existingCards, unusedTerms, today);
    return <ReportCardForm studentId={studentId} draft={draft} selectableTerms={unusedTerms} />;
  }

  return (
    <Screen header={<StackHeader title={t('add')} subtitle={studentName} />}>
      <QueryView query={institutionQuery} skeleton={['rows']}>
        {renderForm}
      </QueryView>
    </Screen>
  );
}
