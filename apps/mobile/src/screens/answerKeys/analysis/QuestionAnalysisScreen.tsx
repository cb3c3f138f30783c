import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findBySubject } from '@netrota/core/domain/answerKey';
import { ChipGroup } from '../../../components/ChipGroup';
import { PillButton } from '../../../components/headers/PillButton';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { SelectSheet } from '../../../components/sheets/SelectSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useQuestionAnalysis } from '../../../hooks/queries/useAnswerKeys';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUser } from '../../../hooks/useUser';
import type { ScreenProps } from '../../../navigation/routes';
import { SectionAnalysis } from './SectionAnalysis';

export function QuestionAnalysisScreen({ route, navigation }: ScreenProps<'QuestionAnalysis'>): ReactNode {
  const { t } = useTranslation(['answerKeys', 'common', 'imports']);
  const { formatSubject } = useFormatter();
  const { exam } = route.params;
  const isAdmin = useUser().role === 'admin';
  const [classId, setClassId] = useState<string | null>(null);
  const [selectedSubjectId, setSelectedSubjectId] = useState<string>();
  const classSheet = useDisclosure();
  // The unfiltered analysis supplies the filters, which therefore stay on screen while a class loads.
  const { classes = [], sections = [] } = useQuestionAnalysis(exam.id).data ?? {};
  const analysisQuery = useQuestionAnalysis(exam.id, classId ?? undefined);
  const subjectId = selectedSubjectId ?? sections[0]?.subjectId ?? '';
  const className = classes.find(({ id }) => id === classId)?.name ?? t('common:all');

  const classButton = sections.length > 0 && classes.length > 1 && (
    <PillButton
      label={className}
      accessibilityLabel={`${t('analysis.class')}: ${className}`}
      onPress={classSheet.onOpen}
    />
  );
  const header = (
    <>
      <StackHeader title={t('analysis.title')} subtitle={exam.title} action={classButton} />
      <ChipGroup
        options={sections.map(({ subjectId: value }) => ({ value, label: formatSubject(value) }))}
        value={subjectId}
        onChange={setSelectedSubjectId}
      />
    </>
  );
  const importAction = {
    label: t('imports:results.title'),
    onPress: () => navigation.navigate('ResultImport', { examId: exam.id }),
  };
  const emptyState = (
    <ScreenScroll>
      <EmptyState
        icon={ScanLine}
        title={t('analysis.emptyTitle')}
        message={t('analysis.emptyMessage')}
        action={isAdmin ? importAction : undefined}
      />
    </ScreenScroll>
  );
  return (
    <Screen header={header}>
      <QueryView query={analysisQuery} skeleton={['summary', 'rows']}>
        {(analysis) => {
          const section = findBySubject(analysis.sections, subjectId);
          return section ? <SectionAnalysis section={section} /> : emptyState;
        }}
      </QueryView>
      <SelectSheet<string | null>
        {...classSheet}
        title={t('analysis.class')}
        options={[
          { value: null, label: t('common:all') },
          ...classes.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={classId}
        onChange={setClassId}
      />
    </Screen>
  );
}
