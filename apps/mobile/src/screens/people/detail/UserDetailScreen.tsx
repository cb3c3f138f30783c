import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@netrota/core/api/people';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { ShortcutTile } from '../../../components/ShortcutTile';
import { QueryView } from '../../../components/states/QueryView';
import { useReactivateUser, useUserDetail } from '../../../hooks/queries/useUsers';
import { useUser } from '../../../hooks/useUser';
import type { ScreenProps } from '../../../navigation/routes';
import { showToast } from '../../../utils/toast';
import { DeactivateButton } from '../DeactivateButton';
import { UserCard } from '../UserCard';
import { AccountCodeSection } from './AccountCodeSection';
import { InformationSection } from './InformationSection';
import { LinksSection } from './LinksSection';
import { TaughtClassesSection } from './TaughtClassesSection';

function StudentShortcuts({ student }: { student: UserSummary }): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const params = { studentId: student.id, studentName: student.fullName };
  return (
    <Row gap="md" align="stretch">
      <ShortcutTile
        icon={ChartLine}
        color="blue"
        label={t('detail.overview')}
        onPress={() => navigation.navigate('StudentOverview', params)}
      />
      <ShortcutTile
        icon={GraduationCap}
        color="violet"
        label={t('detail.reportCards')}
        onPress={() => navigation.navigate('ReportCards', params)}
      />
    </Row>
  );
}

function ReactivationSection({ userId }: { userId: string }): ReactNode {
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
