import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { classFieldsSchema, type ClassFields } from '@netrota/core/api/classes';
import { DeleteButton } from '../../../components/DeleteButton';
import { FormBody } from '../../../components/forms/FormBody';
import { useFormOutcome } from '../../../components/forms/useFormOutcome';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { useCreateClass, useDeleteClass, useUpdateClass } from '../../../hooks/queries/useClasses';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routes';
import { ClassFormFields } from './ClassFormFields';

const NEW_CLASS: ClassFields = { name: '', gradeLevel: 8, examTrack: 'LGS', teacherIds: [] };

export function ClassFormScreen({ route }: ScreenProps<'ClassForm'>): ReactNode {
  const { t } = useTranslation('people');
  const { storedClass } = route.params;
  const newClassId = useClientId();
  const params = { classId: storedClass?.id ?? newClassId };
  const form = useSchemaForm(classFieldsSchema, storedClass ?? NEW_CLASS);
  const { discardSheet, closeForm, saveCallbacks } = useFormOutcome(form, {
    class_name_taken: 'name',
    teacher_has_lessons: 'teacherIds',
  });
  const createClass = useCreateClass();
  const updateClass = useUpdateClass();
  const deleteClass = useDeleteClass();
  const openNewClass = (): void => closeForm({ action: StackActions.replace('ClassDetail', params) });
  const closeClassScreens = (): void =>
    closeForm({ toastText: t('classes.deleted'), action: StackActions.popToTop() });

  const submitForm = form.handleSubmit((fields) => {
    if (storedClass) return updateClass.mutate({ params, body: fields }, saveCallbacks);
    createClass.mutate(
      { body: { ...fields, id: newClassId } },
      { ...saveCallbacks, onSuccess: openNewClass },
    );
  });

  const deleteButton = storedClass?.studentCount === 0 && (
    <DeleteButton
      label={t('classes.delete')}
      message={t('classes.deleteMessage', { name: storedClass.name })}
      isBusy={deleteClass.isPending}
      onConfirm={() => deleteClass.mutate({ params }, { onSuccess: closeClassScreens })}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t(storedClass ? 'classes.edit' : 'classes.add')} action={deleteButton} />}
    >
      <FormBody isSaving={createClass.isPending || updateClass.isPending} onSave={submitForm}>
        <ClassFormFields form={form} />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
