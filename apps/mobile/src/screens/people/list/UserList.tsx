import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserFilter } from '@netrota/core/api/people';
import { Notice } from '../../../components/Notice';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useInviteSummary } from '../../../hooks/queries/useInvites';
import { useUsers } from '../../../hooks/queries/useUsers';
import { useUser } from '../../../hooks/useUser';
import { joinDetails } from '../../../utils/joinDetails';
import { useClassOptions } from '../useClassOptions';
import { UserRow } from '../UserRow';

function PendingInvitesNotice(): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const summary = useInviteSummary().data;
  const count = summary ? summary.withEmailCount + summary.withoutEmailCount : 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      text={t('list.pendingNotice', { count })}
      onPress={() => navigation.navigate('Invites')}
    />
  );
}

function FirstUsersState(): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Users}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('importRoster'), icon: FileUp, onPress: () => navigation.navigate('RosterImport') }}
    />
  );
}

export function UserList({
  filter,
  onClearFilter,
}: {
  filter: UserFilter;
  onClearFilter: () => void;
}): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const admin = useUser();
  const usersQuery = useUsers(filter);
  const className = useClassOptions().find(({ value }) => value === filter.classId)?.label;
  const isFiltered = Object.values(filter).some(Boolean);
  const filterSummary = joinDetails(className, filter.status && t(`statuses.${filter.status}`));

  const header = filterSummary ? (
    <SectionHeader title={filterSummary} action={{ label: t('common:clear'), onPress: onClearFilter }} />
  ) : (
    !isFiltered && <PendingInvitesNotice />
  );
  const noMatch = (
    <EmptyState icon={SearchX} title={t('common:noMatch')} message={t('list.noMatchMessage')} />
  );
  return (
    <QueryView query={usersQuery} skeleton={['rows']}>
      {(users) => {
        const isNewInstitution = !isFiltered && users.length === 1 && users[0]?.id === admin.id;
        return (
          <ScreenList
            items={isNewInstitution ? [] : users}
            getKey={(user) => user.id}
            renderItem={(user) => (
              <UserRow user={user} onPress={() => navigation.navigate('UserDetail', { userId: user.id })} />
            )}
            header={header}
            empty={isNewInstitution ? <FirstUsersState /> : noMatch}
          />
        );
      }}
    </QueryView>
  );
}
