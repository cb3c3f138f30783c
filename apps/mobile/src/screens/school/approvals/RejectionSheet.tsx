import { rejectionSchema, type BatchSummary } from '@netrota/core/api/schoolAttendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Notice } from '../../../components/Notice';
import { Sheet, type SheetControl } from '../../../components/sheets/Sheet';
import { useRejectBatch } from '../../../hooks/queries/useAttendance';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getErrorText } from '../../../i18n/errorText';
import { hasErrorCode } from '../../../services/RequestError';
import { joinDetails } from '../../../utils/joinDetails';
import { showToast } from '../../../utils/toast';
import { useLessonFormatter } from '../../schedule/useLessonFormatter';

interface RejectionFormProps {
  summary: BatchSummary;
  onClose: () => void;
}

function RejectionForm({ summary, onClose }: RejectionFormProps): ReactNode {
  const { t } = useTranslation('school');
  const { formatLessonDate, formatLessonTitle } = useLessonFormatter();
  const form = useSchemaForm(rejectionSchema, { version: summary.batch.version, reason: '' });
  const rejectBatch = useRejectBatch();

  function closeSheet(): void {
    onClose();
    showToast(t('approvals.rejected'));
  }

  // A changed batch must be read again before it can be rejected.
  function closeIfChanged(error: Error): void {
    if (hasErrorCode(error, 'batch_changed')) onClose();
  }

  const submitForm = form.handleSubmit((body) =>
    rejectBatch.mutate(
      { params: { batchId: summary.batch.id }, body },
      { onSuccess: closeSheet, onError: closeIfChanged },
    ),
  );
  return (
    <>
      <AppText color="onSurfaceMuted">
        {joinDetails(formatLessonTitle(summary), formatLessonDate(summary))}
      </AppText>
      <FormTextField
        form={form}
        name="reason"
        label={t('approvals.reason')}
        hint={t('approvals.reasonHint')}
        multiline
      />
      {rejectBatch.error && <Notice tone="error" text={getErrorText(rejectBatch.error)} />}
      <Button
        variant="destructive"
        label={t('approvals.reject')}
        // The button stays on screen during the closing animation.
        isBusy={rejectBatch.isPending || rejectBatch.isSuccess}
        onPress={submitForm}
      />
    </>
  );
}

export function RejectionSheet({ summary, ...sheet }: SheetControl & { summary?: BatchSummary }): ReactNode {
  const { t } = useTranslation('school');
  return (
    <Sheet {...sheet} title={t('approvals.rejectTitle')}>
      {summary && <RejectionForm summary={summary} onClose={sheet.onClose} />}
    </Sheet>
  );
}
