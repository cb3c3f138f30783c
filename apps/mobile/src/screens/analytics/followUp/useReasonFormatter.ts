import { useTranslation } from 'react-i18next';
import { FOLLOW_UP_WINDOWS, type FollowUpReason } from '@netrota/core/domain/followUp';
import { useFormatter } from '../../../hooks/useFormatter';

/** Returns a formatter of the sentence that explains a reason. */
export function useReasonFormatter(): (reason: FollowUpReason) => string {
  const { t } = useTranslation('analytics');
  const { formatNet } = useFormatter();
  return (reason) =>
    t(`followUp.reasons.${reason.kind}`, {
      ...FOLLOW_UP_WINDOWS,
      ...reason,
      net: reason.kind === 'decline' ? formatNet(-reason.relativeChange) : undefined,
    });
}
