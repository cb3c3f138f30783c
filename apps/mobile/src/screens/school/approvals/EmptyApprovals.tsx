import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';
import type { AttendanceState } from '../attendanceAppearance';

export function EmptyApprovals({ state }: { state: AttendanceState }): ReactNode {
  const { t } = useTranslation('school');
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={t(`approvals.empty.${state}.title`)}
      message={t(`approvals.empty.${state}.message`)}
    />
  );
}
