import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InviteRecipient } from '@netrota/core/api/invites';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useRecipientsWithoutEmail } from '../../../hooks/queries/useInvites';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import type { ScreenProps } from '../../../navigation/routes';
import { joinDetails } from '../../../utils/joinDetails';
import { formatPhone } from '../formatPhone';
import { UserCard } from '../UserCard';
import { CodeCard, CreateCodeRow } from './CodeCard';
import { useCodeSharing } from './useCodeSharing';

function InviteStep({ recipient, onNext }: { recipient: InviteRecipient; onNext: () => void }): ReactNode {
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

/** Steps through the pending users who have no e-mail address, with one message for each. */
export function InviteStepsScreen({ navigation }: ScreenProps<'InviteSteps'>): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const recipientsQuery = useRecipientsWithoutEmail();
  const [stepIndex, setStepIndex] = useState(0);
  const recipients = recipientsQuery.data?.items ?? [];
  const recipient = recipients[stepIndex];
  const progress = recipient && `${stepIndex + 1} / ${recipients.length}`;
  return (
    <Screen header={<StackHeader title={t('invites.shareInTurn')} subtitle={progress} />}>
      <QueryView query={recipientsQuery} skeleton={['summary', 'rows']}>
        {() =>
          recipient ? (
            <InviteStep key={recipient.id} recipient={recipient} onNext={() => setStepIndex(stepIndex + 1)} />
          ) : (
            <ScreenScroll>
              <EmptyState
                icon={CircleCheck}
                title={t('invites.stepsDoneTitle')}
                message={t('invites.stepsDoneMessage')}
                action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
              />
            </ScreenScroll>
          )
        }
      </QueryView>
    </Screen>
  );
}
