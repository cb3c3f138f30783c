import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { layoutInputSchema } from '@netrota/core/api/opticalLayouts';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useFormOutcome } from '../../../components/forms/useFormOutcome';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { useDeleteOpticalLayout, useSaveOpticalLayout } from '../../../hooks/queries/useAnswerKeys';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routes';
import { createDefaultFields } from './layoutDraft';
import { LayoutFieldsEditor } from './LayoutFieldsEditor';

export function OpticalLayoutScreen({ route }: ScreenProps<'OpticalLayout'>): ReactNode {
  const { t } = useTranslation(['answerKeys', 'common']);
  const { exam, answerKey, sampleLines, layoutId, layout } = route.params;
  const params = { layoutId };
  const form = useSchemaForm(layoutInputSchema, {
    name: layout?.name ?? '',
    examType: exam.type,
    fields: layout?.fields ?? createDefaultFields(exam.sections, answerKey),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'fields' });
  const { discardSheet, closeForm, saveCallbacks } = useFormOutcome(form, { layout_name_taken: 'name' });
  const save = useSaveOpticalLayout();
  const deletion = useDeleteOpticalLayout();

  const deleteButton = layout && (
    <DeleteButton
      label={t('layout.delete')}
      message={t('layout.deleteMessage', { name: layout.name })}
      isBusy={deletion.isPending}
      onConfirm={() =>
        deletion.mutate({ params }, { onSuccess: () => closeForm({ toastText: t('layout.deleted') }) })
      }
    />
  );
  return (
    <Screen header={<StackHeader title={t('layout.title')} action={deleteButton} />}>
      <ScreenScroll>
        <LayoutFieldsEditor
          fields={field.value}
          sections={exam.sections}
          answerKey={answerKey}
          sampleLines={sampleLines}
          onChange={field.onChange}
        />
        <FormTextField form={form} name="name" label={t('layout.name')} returnKeyType="done" />
      </ScreenScroll>
      <ScreenFooter>
        {fieldState.invalid && <Notice tone="error" text={t('errors.incomplete_layout')} />}
        <Button
          label={t('common:save')}
          isBusy={save.isPending}
          onPress={form.handleSubmit((body) => save.mutate({ params, body }, saveCallbacks))}
        />
      </ScreenFooter>
      {discardSheet}
    </Screen>
  );
}
