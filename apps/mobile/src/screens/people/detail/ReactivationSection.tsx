import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useReactivateUser } from '../../../hooks/queries/useUsers';
import { showToast } from '../../../utils/toast';

export function ReactivationSection({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('people');
  const reactivateUser = useReactivateUser();
  return (
    <>
      <Notice tone="warning" text={t('deactivation.notice')} />
      <Button
        icon={UserCheck}
        label={t('deactivation.reactivate')}
        isBusy={reactivateUser.isPending}
        onPress={() =>
          reactivateUser.mutate(
            { params: { userId } },
            { onSuccess: () => showToast(t('deactivation.reactivated')) },
          )
        }
      />
    </>
  );
}
