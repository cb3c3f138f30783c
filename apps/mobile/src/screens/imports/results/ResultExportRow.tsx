import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useResultExport } from '../../../hooks/queries/useImports';
import { createWorkbookName } from '../createWorkbookName';

export function ResultExportRow({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation('imports');
  const resultExport = useResultExport();
  const fileName = createWorkbookName(exam.title, t('export.fileName'));
  return (
    <ListRow
      title={t('export.title')}
      subtitle={t(resultExport.isPending ? 'export.preparing' : 'export.subtitle')}
      leading={<IconTile icon={FileDown} color="success" />}
      isDisabled={resultExport.isPending}
      onPress={() => resultExport.mutate({ params: { examId: exam.id }, fileName })}
    />
  );
}
