import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useRecipientsWithoutEmail } from '../../../hooks/queries/useInvites';
import type { ScreenProps } from '../../../navigation/routes';
import { InviteStep } from './InviteStep';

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
