import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodePurpose } from '@netrota/core/api/invites';
import type { UserDetail, UserSummary } from '@netrota/core/api/people';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { useMailInvite } from '../../../hooks/queries/useInvites';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { showToast } from '../../../utils/toast';
import { CodeCard, CreateCodeRow } from '../invites/CodeCard';
import { useCodeSharing } from '../invites/useCodeSharing';

function InviteStatusNotice({ invite }: Pick<UserDetail, 'invite'>): ReactNode {
  const { t } = useTranslation('people');
  const { formatInstant } = useInstantFormatter();
  if (!invite) return <Notice tone="warning" text={t('invites.statuses.none')} />;
  return (
    <Notice
      tone={invite.status === 'mail_failed' ? 'error' : 'success'}
      text={joinDetails(t(`invites.statuses.${invite.status}`), formatInstant(invite.invitedAt))}
    />
  );
}

function MailInviteRow({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation('people');
  const mailInvite = useMailInvite();
  return (
    <ListRow
      title={t('invites.mailOne')}
      subtitle={user.email}
      leading={<IconTile icon={Send} color="blue" />}
      isDisabled={mailInvite.isPending}
      onPress={() =>
        mailInvite.mutate(
          { params: { userId: user.id } },
          { onSuccess: () => showToast(t('invites.mailQueued')) },
        )
      }
    />
  );
}

/** Invites a pending user, or gives an active one a reset code. */
export function AccountCodeSection({ user, purpose }: { user: UserDetail; purpose: CodePurpose }): ReactNode {
  const { t } = useTranslation('people');
  const { sharedCode, isIssuing, showCode, shareCode, sendSms } = useCodeSharing(user, purpose);
  return (
    <>
      <SectionHeader title={t(`codes.${purpose}.title`)} />
      {sharedCode ? (
        <>
          <CodeCard purpose={purpose} sharedCode={sharedCode} />
          <Button icon={Share2} label={t('codes.share')} onPress={shareCode} />
          {user.phone && (
            <Button variant="secondary" icon={MessageSquare} label={t('codes.sms')} onPress={sendSms} />
          )}
        </>
      ) : (
        <>
          {purpose === 'invite' && <InviteStatusNotice invite={user.invite} />}
          <CardList>
            {purpose === 'invite' && user.email && <MailInviteRow user={user} />}
            <CreateCodeRow purpose={purpose} isDisabled={isIssuing} onPress={showCode} />
          </CardList>
        </>
      )}
    </>
  );
}
