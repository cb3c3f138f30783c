import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { CodePurpose, SharedCode } from '@netrota/core/api/invites';
import type { UserSummary } from '@netrota/core/api/people';
import { useIssueCode } from '../../../hooks/queries/useInvites';
import { useServices } from '../../../hooks/useServices';
import { showErrorToast, showToast } from '../../../utils/toast';

interface CodeSharing {
  /** `undefined` until one of the actions has issued it. */
  sharedCode: SharedCode | undefined;
  isIssuing: boolean;
  showCode: () => void;
  shareCode: () => void;
  sendSms: () => void;
}

/** Issues one code for all three actions, because a second code would invalidate the one already sent. */
export function useCodeSharing(user: UserSummary, purpose: CodePurpose, onShared?: () => void): CodeSharing {
  const { t } = useTranslation('people');
  const { shareSheet } = useServices();
  const issueCode = useIssueCode();

  function obtainCode(onSuccess?: (sharedCode: SharedCode) => void): void {
    if (issueCode.data) onSuccess?.(issueCode.data);
    else issueCode.mutate({ params: { userId: user.id }, body: { purpose } }, { onSuccess });
  }

  function openShareSheet({ message }: SharedCode): void {
    shareSheet.shareText(message).then((wasShared) => {
      if (wasShared) onShared?.();
    }, showErrorToast);
  }

  function openSmsApp({ message }: SharedCode): void {
    // iOS reads the body after "&", and Android after "?".
    Linking.openURL(`sms:${user.phone}?&body=${encodeURIComponent(message)}`).catch(() =>
      showToast(t('codes.smsUnavailable'), 'error'),
    );
  }

  return {
    sharedCode: issueCode.data,
    isIssuing: issueCode.isPending,
    showCode: () => obtainCode(),
    shareCode: () => obtainCode(openShareSheet),
    sendSms: () => obtainCode(openSmsApp),
  };
}
