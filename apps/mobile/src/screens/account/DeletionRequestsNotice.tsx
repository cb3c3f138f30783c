import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountSummary } from '@netrota/core/api/account';
import { Notice } from '../../components/Notice';

export function DeletionRequestsNotice({ summary }: { summary: AccountSummary }): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const count = summary.openDeletionRequestCount;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      text={t('requests.openCount', { count })}
      onPress={() => navigation.navigate('DeletionRequests')}
    />
  );
}
