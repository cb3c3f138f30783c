import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import type { RowError } from '@netrota/core/api/importSchemas';
import type { Booklet } from '@netrota/core/domain/answerKey';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { QueryView } from '../../../components/states/QueryView';
import { useExam } from '../../../hooks/queries/useExams';
import { useResultImport, useResultTemplate } from '../../../hooks/queries/useImports';
import type { ScreenProps } from '../../../navigation/routes';
import { BookletButtons } from '../../answerKeys/optical/BookletButtons';
import { LayoutStep } from '../../answerKeys/optical/LayoutStep';
import { createWorkbookName } from '../createWorkbookName';
import { ImportWizard } from '../wizard/ImportWizard';
import { ExamChooser } from './ExamChooser';
import { isResultChanged, ResultPreviewRow } from './ResultPreviewRow';

function ResultWizard({ exam, onImported }: { exam: Exam; onImported: () => void }): ReactNode {
  const { t } = useTranslation('imports');
  const fileImport = useResultImport(exam.id);
  const template = useResultTemplate();
  const { emptyCount = 0, rows = [], opticalFile } = fileImport.preview?.outcome ?? {};
  const changedCount = rows.filter(isResultChanged).length;
  const shareTemplate = (): void =>
    template.mutate({
      params: { examId: exam.id },
      fileName: createWorkbookName(exam.title, t('file.template')),
    });

  function renderLayoutStep(fileCard: ReactNode, onPreviewed: () => void): ReactNode {
    return (
      <LayoutStep
        exam={exam}
        sampleLines={opticalFile?.sampleLines ?? []}
        fileCard={fileCard}
        isBusy={fileImport.isBusy}
        onConfirm={(opticalLayout) => fileImport.changeOptions({ opticalLayout }, onPreviewed)}
      />
    );
  }

  function selectBooklet({ lineNumber }: RowError, booklet: Booklet): void {
    const { booklets = [], ...options } = fileImport.preview?.options ?? {};
    fileImport.changeOptions({ ...options, booklets: [...booklets, { lineNumber, booklet }] });
  }

  return (
    <ImportWizard
      target={{ kind: 'results', exam }}
      subtitle={exam.title}
      fileImport={fileImport}
      template={{ isBusy: template.isPending, onPress: shareTemplate }}
      RowComponent={ResultPreviewRow}
      note={t(exam.published ? 'results.publishedNote' : 'results.draftNote')}
      onImported={onImported}
      renderLayoutStep={renderLayoutStep}
      renderErrorActions={(error) =>
        error.code === 'missing_booklet' && (
          <BookletButtons error={error} onSelect={(booklet) => selectBooklet(error, booklet)} />
        )
      }
    >
      {changedCount > 0 && (
        <Notice tone="warning" text={t('results.changedCount', { count: changedCount })} />
      )}
      {emptyCount > 0 && <Notice text={t('results.emptyCount', { count: emptyCount })} />}
    </ImportWizard>
  );
}

function ExamLoader({ examId, onImported }: { examId: string; onImported: () => void }): ReactNode {
  const { t } = useTranslation('imports');
  const examQuery = useExam(examId);
  if (examQuery.data) return <ResultWizard exam={examQuery.data} onImported={onImported} />;
  return (
    <Screen header={<StackHeader title={t('results.title')} />}>
      <QueryView query={examQuery} skeleton={['summary', 'rows']}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function ResultImportScreen({ route, navigation }: ScreenProps<'ResultImport'>): ReactNode {
  const { examId } = route.params;
  if (!examId)
    return <ExamChooser onChoose={(chosenExamId) => navigation.setParams({ examId: chosenExamId })} />;
  return <ExamLoader examId={examId} onImported={() => navigation.popTo('ExamOverview', { examId })} />;
}
