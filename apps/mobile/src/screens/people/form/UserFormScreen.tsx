import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserDetail } from '@netrota/core/api/people';
import { FormBody } from '../../../components/forms/FormBody';
import { useFormOutcome } from '../../../components/forms/useFormOutcome';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { QueryView } from '../../../components/states/QueryView';
import { useCreateUser, useUpdateUser, useUserDetail } from '../../../hooks/queries/useUsers';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routes';
import { UserFormFields } from './UserFormFields';
import {
  createNewUserValues,
  createStoredUserValues,
  userFormSchema,
  type NewUserPreset,
} from './userFormSchema';

function UserForm({ user, ...preset }: { user?: UserDetail } & NewUserPreset): ReactNode {
  const id = useClientId();
  const form = useSchemaForm(
    userFormSchema,
    user ? createStoredUserValues(user) : createNewUserValues(preset),
  );
  const { discardSheet, closeForm, saveCallbacks } = useFormOutcome(form, {
    email_taken: 'email',
    email_required: 'email',
    invalid_phone: 'phone',
    student_number_taken: 'studentNumber',
  });
  const createUser = useCreateUser();
  const updateUser = useUpdateUser();
  const openNewUser = (): void => closeForm({ action: StackActions.replace('UserDetail', { userId: id }) });

  const submitForm = form.handleSubmit(({ role, children, ...fields }) => {
    if (user) return updateUser.mutate({ params: { userId: user.id }, body: fields }, saveCallbacks);
    const body = { ...fields, id, role, childIds: children.map((child) => child.id) };
    createUser.mutate({ body }, { ...saveCallbacks, onSuccess: openNewUser });
  });

  return (
    <FormBody isSaving={createUser.isPending || updateUser.isPending} onSave={submitForm}>
      <UserFormFields form={form} user={user} />
      {discardSheet}
    </FormBody>
  );
}

function StoredUserForm({ userId }: { userId: string }): ReactNode {
  return (
    <QueryView query={useUserDetail(userId)} skeleton={['rows']}>
      {(user) => <UserForm user={user} />}
    </QueryView>
  );
}

export function UserFormScreen({ route }: ScreenProps<'UserForm'>): ReactNode {
  const { t } = useTranslation('people');
  const { userId, ...preset } = route.params;
  return (
    <Screen header={<StackHeader title={t(userId ? 'editUser' : 'addUser')} />}>
      {userId ? <StoredUserForm userId={userId} /> : <UserForm {...preset} />}
    </Screen>
  );
}
