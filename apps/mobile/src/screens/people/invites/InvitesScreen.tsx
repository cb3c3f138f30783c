import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Notice } from '../../../components/Notice';
import { ProgressCard } from '../../../components/ProgressCard';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useInviteSummary } from '../../../hooks/queries/useInvites';
import { MailAllCard, ShareInTurnCard } from './InviteChannelCards';

export function InvitesScreen(): ReactNode {
  const { t } = useTranslation('people');
  const summaryQuery = useInviteSummary();
  return (
    <Screen header={<StackHeader title={t('invites.title')} />}>
      <QueryView query={summaryQuery} skeleton={['summary', 'rows']}>
        {({ activeCount, withEmailCount, withoutEmailCount, failedMailCount }) => {
          const total = activeCount + withEmailCount + withoutEmailCount;
          return (
            <ScreenScroll>
              <ProgressCard
                doneCount={activeCount}
                totalCount={total}
                caption={t('invites.activatedUnit', { total })}
              />
              {failedMailCount > 0 && (
                <Notice tone="error" text={t('invites.failedMails', { count: failedMailCount })} />
              )}
              {withEmailCount > 0 && <MailAllCard count={withEmailCount} />}
              {withoutEmailCount > 0 && <ShareInTurnCard count={withoutEmailCount} />}
              {activeCount === total && (
                <EmptyState
                  icon={CircleCheck}
                  title={t('invites.allActivatedTitle')}
                  message={t('invites.allActivatedMessage')}
                />
              )}
            </ScreenScroll>
          );
        }}
      </QueryView>
    </Screen>
  );
}
