import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassSummary } from '@netrota/core/api/classes';
import type { Exam } from '@netrota/core/api/exams';
import { Sheet } from '../../components/sheets/Sheet';
import { useClassResultPdf } from '../../hooks/queries/useReports';
import { createPdfName } from './createPdfName';
import { ExamClassList } from './ExamClassList';
import { PdfRow } from './PdfRow';
import { useSheetAction } from './useSheetAction';

export function ClassResultReportRow({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation('reports');
  const classPdf = useClassResultPdf();
  const { sheet, scheduleAction } = useSheetAction();

  function shareClassResults({ id: classId, name }: ClassSummary): void {
    const fileName = createPdfName(name, exam.title);
    scheduleAction(() => classPdf.mutate({ params: { classId, examId: exam.id }, fileName }));
    sheet.onClose();
  }

  return (
    <>
      <PdfRow textKey="classResults" icon={Printer} isBusy={classPdf.isPending} onPress={sheet.onOpen} />
      <Sheet {...sheet} title={t('classResults.selectClass')}>
        <ExamClassList examId={exam.id} onSelect={shareClassResults} />
      </Sheet>
    </>
  );
}
