import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportScope } from '@netrota/core/api/results';
import { useProgressPdf } from '../../hooks/queries/useReports';
import { createPdfName } from './createPdfName';
import { PdfRow } from './PdfRow';

export function ProgressReportRow({
  studentId,
  scope,
}: {
  studentId: string;
  scope: ReportScope;
}): ReactNode {
  const { t } = useTranslation('reports');
  const progressPdf = useProgressPdf();
  const fileName = createPdfName(scope.examType, t('progress.fileName'));
  return (
    <PdfRow
      textKey="progress"
      icon={FileChartLine}
      isBusy={progressPdf.isPending}
      onPress={() => progressPdf.mutate({ params: { studentId }, query: scope, fileName })}
    />
  );
}
