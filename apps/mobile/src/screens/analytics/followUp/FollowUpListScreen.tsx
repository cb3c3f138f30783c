import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FollowUp } from '@netrota/core/api/analytics';
import { FOLLOW_UP_KINDS, type FollowUpKind } from '@netrota/core/domain/followUp';
import { ChipGroup } from '../../../components/ChipGroup';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useFollowUps } from '../../../hooks/queries/useAnalytics';
import { FollowUpRow } from './FollowUpRow';

function filterByKind(followUps: FollowUp[], kind: FollowUpKind | null): FollowUp[] {
  if (kind === null) return followUps;
  return followUps.filter(({ reasons }) => reasons.some((reason) => reason.kind === kind));
}

export function FollowUpListScreen(): ReactNode {
  const { t } = useTranslation(['analytics', 'common']);
  const followUpsQuery = useFollowUps();
  const [kind, setKind] = useState<FollowUpKind | null>(null);
  const followUps = filterByKind(followUpsQuery.data?.items ?? [], kind);
  const kindOptions = [
    { value: null, label: t('common:all') },
    ...FOLLOW_UP_KINDS.map((value) => ({ value, label: t(`followUp.kinds.${value}`) })),
  ];
  const header = (
    <>
      <StackHeader
        title={t('followUp.title')}
        subtitle={followUpsQuery.data && t('studentCount', { count: followUps.length })}
      />
      <ChipGroup options={kindOptions} value={kind} onChange={setKind} />
    </>
  );
  const emptyKey = kind === null ? 'followUp.empty' : 'followUp.noMatch';
  return (
    <Screen header={header}>
      <QueryView query={followUpsQuery} skeleton={['rows']}>
        {() => (
          <ScreenList
            key={kind}
            items={followUps}
            getKey={(followUp) => followUp.studentId}
            renderItem={(followUp) => <FollowUpRow followUp={followUp} />}
            empty={
              <EmptyState
                icon={UserCheck}
                title={t(`${emptyKey}.title`)}
                message={t(`${emptyKey}.message`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
