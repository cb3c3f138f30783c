import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportCardPreview } from '@netrota/core/api/importReportCards';
import type { Term } from '@netrota/core/api/institution';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useReportCardImport, useReportCardTemplate } from '../../../hooks/queries/useImports';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScreenProps } from '../../../navigation/routes';
import { createWorkbookName } from '../createWorkbookName';
import { ChangeList } from '../wizard/ChangeList';
import { ImportWizard } from '../wizard/ImportWizard';
import { StudentRow, type PreviewRowProps } from '../wizard/StudentRow';
import { TermChooser } from './TermChooser';

function ReportCardPreviewRow({ row, onPress }: PreviewRowProps<ReportCardPreview>): ReactNode {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatter();
  const changes = row.changedGrades.map(({ subjectName, previous, next }) => ({
    label: subjectName,
    previous: formatNumber(previous),
    next: formatNumber(next),
  }));
  const average = (
    <Column align="flex-end">
      <AppText variant="heading">{formatNumber(row.averageScore)}</AppText>
      <AppText variant="caption">{t('reportCards.gradeCount', { count: row.gradeCount })}</AppText>
    </Column>
  );
  return (
    <>
      <StudentRow row={row} onPress={onPress} trailing={average} />
      <ChangeList changes={changes} />
    </>
  );
}

function ReportCardWizard({ term, onImported }: { term: Term; onImported: () => void }): ReactNode {
  const { t } = useTranslation('imports');
  const fileImport = useReportCardImport(term.id);
  const template = useReportCardTemplate();
  const emptyCount = fileImport.preview?.outcome.emptyCount ?? 0;
  const fileName = createWorkbookName(t('reportCards.fileName'), t('file.template'));
  return (
    <ImportWizard
      target={{ kind: 'reportCards' }}
      subtitle={term.name}
      fileImport={fileImport}
      template={{ isBusy: template.isPending, onPress: () => template.mutate({ fileName }) }}
      RowComponent={ReportCardPreviewRow}
      note={t('reportCards.note')}
      onImported={onImported}
    >
      {emptyCount > 0 && <Notice text={t('reportCards.emptyCount', { count: emptyCount })} />}
    </ImportWizard>
  );
}

export function ReportCardImportScreen({ navigation }: ScreenProps<'ReportCardImport'>): ReactNode {
  const [term, setTerm] = useState<Term>();
  return term ? (
    <ReportCardWizard term={term} onImported={() => navigation.goBack()} />
  ) : (
    <TermChooser onChoose={setTerm} />
  );
}
