import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportScope } from '@netrota/core/api/results';
import { useClassProgressPdf } from '../../hooks/queries/useReports';
import { createPdfName } from './createPdfName';
import { PdfRow } from './PdfRow';

interface ClassProgressReportRowProps {
  classId: string;
  className: string;
  scope: ReportScope;
}

export function ClassProgressReportRow({
  classId,
  className,
  scope,
}: ClassProgressReportRowProps): ReactNode {
  const { t } = useTranslation('reports');
  const classPdf = useClassProgressPdf();
  const fileName = createPdfName(className, scope.examType, t('progress.fileName'));
  return (
    <PdfRow
      textKey="classProgress"
      icon={Printer}
      isBusy={classPdf.isPending}
      onPress={() => classPdf.mutate({ params: { classId }, query: scope, fileName })}
    />
  );
}
