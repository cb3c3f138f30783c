import { StackActions, useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserDetail, UserSummary } from '@netrota/core/api/people';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useLinkChild, useUnlinkChild } from '../../../hooks/queries/useUsers';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { showToast } from '../../../utils/toast';
import { LinkedUserList } from '../LinkedUserList';
import { UserPickerSheet } from '../UserPickerSheet';

/** A parent's children, or a student's parents. */
export function LinksSection({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const picker = useDisclosure();
  const unlinkSheet = useDisclosure();
  const [userToUnlink, setUserToUnlink] = useState<UserSummary>();
  const linkChild = useLinkChild();
  const unlinkChild = useUnlinkChild();
  const isParent = user.role === 'parent';
  const linkedRole = isParent ? 'student' : 'parent';

  function getLinkParams({ id }: UserSummary): { parentId: string; studentId: string } {
    return isParent ? { parentId: user.id, studentId: id } : { parentId: id, studentId: user.id };
  }

  function getUnlinkMessage({ fullName }: UserSummary): string {
    const [parentName, studentName] = isParent ? [user.fullName, fullName] : [fullName, user.fullName];
    return t('links.unlinkMessage', { parentName, studentName });
  }

  function linkUser(otherUser: UserSummary): void {
    linkChild.mutate({ params: getLinkParams(otherUser) }, { onSuccess: () => showToast(t('links.linked')) });
  }

  function unlinkUser(otherUser: UserSummary): void {
    unlinkChild.mutate(
      { params: getLinkParams(otherUser) },
      { onSuccess: () => showToast(t('links.unlinked')) },
    );
  }

  function openUnlinkSheet(otherUser: UserSummary): void {
    setUserToUnlink(otherUser);
    unlinkSheet.onOpen();
  }

  function openParentForm(): void {
    picker.onClose();
    navigation.navigate('UserForm', { child: user });
  }

  return (
    <>
      <SectionHeader title={t(`links.${linkedRole}.title`)} />
      <LinkedUserList
        role={linkedRole}
        users={user.linkedUsers}
        isBusy={linkChild.isPending || unlinkChild.isPending}
        onAdd={picker.onOpen}
        onRemove={openUnlinkSheet}
        onOpen={({ id }) => navigation.dispatch(StackActions.push('UserDetail', { userId: id }))}
      />
      <UserPickerSheet
        {...picker}
        role={linkedRole}
        excludedUsers={user.linkedUsers}
        onSelect={linkUser}
        footer={
          !isParent && (
            <Button
              variant="secondary"
              icon={UserPlus}
              label={t('links.createParent')}
              onPress={openParentForm}
            />
          )
        }
      />
      {userToUnlink && (
        <ConfirmSheet
          {...unlinkSheet}
          title={t('links.unlink')}
          message={getUnlinkMessage(userToUnlink)}
          confirmLabel={t('links.unlink')}
          isDestructive
          onConfirm={() => unlinkUser(userToUnlink)}
        />
      )}
    </>
  );
}
