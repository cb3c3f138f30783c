import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { QueryView } from '../../../components/states/QueryView';
import { useUserDetail } from '../../../hooks/queries/useUsers';
import { useUser } from '../../../hooks/useUser';
import type { ScreenProps } from '../../../navigation/routes';
import { DeactivateButton } from '../DeactivateButton';
import { UserCard } from '../UserCard';
import { AccountCodeSection } from './AccountCodeSection';
import { InformationSection } from './InformationSection';
import { LinksSection } from './LinksSection';
import { ReactivationSection } from './ReactivationSection';
import { StudentShortcuts } from './StudentShortcuts';
import { TaughtClassesSection } from './TaughtClassesSection';

export function UserDetailScreen({ route, navigation }: ScreenProps<'UserDetail'>): ReactNode {
  const { t } = useTranslation('people');
  const { userId } = route.params;
  const isOwnAccount = useUser().id === userId;
  const userQuery = useUserDetail(userId);
  const editButton = userQuery.data && (
    <IconButton
      icon={Pencil}
      accessibilityLabel={t('editUser')}
      onPress={() => navigation.navigate('UserForm', { userId })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('detail.title')} action={editButton} />}>
      <QueryView query={userQuery} skeleton={['summary', 'rows']}>
        {(user) => (
          // A new address revokes the user's codes, so the key removes a code that is on screen.
          <ScreenScroll key={user.email}>
            <UserCard user={user} />
            {user.status === 'deactivated' && <ReactivationSection userId={userId} />}
            {user.role === 'student' && <StudentShortcuts student={user} />}
            {user.status === 'pending' && <AccountCodeSection user={user} purpose="invite" />}
            {(user.role === 'student' || user.role === 'parent') && <LinksSection user={user} />}
            {user.role === 'teacher' && <TaughtClassesSection teacher={user} />}
            <InformationSection user={user} />
            {user.status === 'active' && !isOwnAccount && <AccountCodeSection user={user} purpose="reset" />}
            {user.status !== 'deactivated' && (
              <DeactivateButton
                userIds={[userId]}
                message={t('deactivation.userMessage', { name: user.fullName })}
              />
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
