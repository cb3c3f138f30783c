import MessageSquare from 'lucide-react-native/icons/message-square';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InviteRecipient } from '@netrota/core/api/invites';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { formatPhone } from '../formatPhone';
import { UserCard } from '../UserCard';
import { CodeCard, CreateCodeRow } from './CodeCard';
import { useCodeSharing } from './useCodeSharing';

export function InviteStep({
  recipient,
  onNext,
}: {
  recipient: InviteRecipient;
  onNext: () => void;
}): ReactNode {
  const { t } = useTranslation('people');
  const { formatInstant } = useInstantFormatter();
  const { sharedCode, isIssuing, showCode, shareCode, sendSms } = useCodeSharing(recipient, 'invite', onNext);
  const { phone, invitedAt } = recipient;
  return (
    <>
      <ScreenScroll>
        <UserCard user={recipient} />
        {invitedAt && !sharedCode && (
          <Notice
            tone="success"
            text={joinDetails(t('invites.statuses.code_issued'), formatInstant(invitedAt))}
          />
        )}
        {sharedCode ? (
          <CodeCard purpose="invite" sharedCode={sharedCode} />
        ) : (
          <CardList>
            <CreateCodeRow purpose="invite" isDisabled={isIssuing} onPress={showCode} />
          </CardList>
        )}
        {phone && (
          <CardList>
            <ListRow
              title={t('codes.sms')}
              subtitle={formatPhone(phone)}
              leading={<IconTile icon={MessageSquare} color="teal" />}
              isDisabled={isIssuing}
              onPress={sendSms}
            />
          </CardList>
        )}
      </ScreenScroll>
      <ScreenFooter note={t('invites.stepHint')}>
        <Button icon={Share2} label={t('codes.share')} isBusy={isIssuing} onPress={shareCode} />
        <Button variant="secondary" label={t('invites.next')} isDisabled={isIssuing} onPress={onNext} />
      </ScreenFooter>
    </>
  );
}
