import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultSummary } from '@netrota/core/api/results';
import { IconButton } from '../../components/IconButton';
import { useResultPdf } from '../../hooks/queries/useReports';
import { createPdfName } from './createPdfName';

interface ResultShareButtonProps {
  studentId: string;
  studentName?: string;
  result: ResultSummary;
}

export function ResultShareButton({
  studentId,
  studentName = '',
  result,
}: ResultShareButtonProps): ReactNode {
  const { t } = useTranslation('reports');
  const resultPdf = useResultPdf();
  const fileName = createPdfName(studentName, result.title);
  return (
    <IconButton
      icon={Share}
      accessibilityLabel={t('shareResult')}
      isBusy={resultPdf.isPending}
      onPress={() => resultPdf.mutate({ params: { studentId, examId: result.examId }, fileName })}
    />
  );
}
