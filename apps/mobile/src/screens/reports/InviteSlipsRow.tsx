import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useInviteSlips } from '../../hooks/queries/useReports';
import { createPdfName } from './createPdfName';
import { PdfRow } from './PdfRow';
import { useSheetAction } from './useSheetAction';

export function InviteSlipsRow({ classId, className }: { classId: string; className: string }): ReactNode {
  const { t } = useTranslation('reports');
  const inviteSlips = useInviteSlips();
  const { sheet, scheduleAction } = useSheetAction();
  const fileName = createPdfName(className, t('slips.fileName'));
  return (
    <>
      <PdfRow textKey="slips" icon={Scissors} isBusy={inviteSlips.isPending} onPress={sheet.onOpen} />
      <ConfirmSheet
        {...sheet}
        title={t('slips.confirmTitle')}
        message={t('slips.confirmMessage')}
        confirmLabel={t('slips.confirm')}
        onConfirm={() => scheduleAction(() => inviteSlips.mutate({ params: { classId }, fileName }))}
      />
    </>
  );
}
