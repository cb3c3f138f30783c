import { StackActions } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Term } from '@netrota/core/api/institution';
import { Button } from '../../components/Button';
import { FormBody } from '../../components/forms/FormBody';
import { SelectField } from '../../components/forms/SelectField';
import { useFormOutcome } from '../../components/forms/useFormOutcome';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeleteReportCard, useSaveReportCard } from '../../hooks/queries/useReportCards';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { GradeInputs } from './GradeInputs';
import { reportCardDraftSchema, type ReportCardDraft } from './reportCardDraft';

interface ReportCardFormProps {
  studentId: string;
  draft: ReportCardDraft;
  /** The terms that a new card can have. Without them, the form edits the stored card of `draft.termId`. */
  selectableTerms?: Term[];
}

export function ReportCardForm({ studentId, draft, selectableTerms }: ReportCardFormProps): ReactNode {
  const { t } = useTranslation(['reportCards', 'common']);
  const form = useSchemaForm(reportCardDraftSchema, draft);
  const { discardSheet, closeForm } = useFormOutcome(form);
  const saveCard = useSaveReportCard();
  const deleteCard = useDeleteReportCard();
  const deleteSheet = useDisclosure();

  function returnToCards(toastText: string, termId?: string): void {
    closeForm({
      toastText,
      action: StackActions.popTo('ReportCards', { studentId, termId }, { merge: true }),
    });
  }

  function deleteStoredCard(): void {
    const params = { studentId, termId: draft.termId };
    deleteCard.mutate({ params }, { onSuccess: () => returnToCards(t('form.deleted')) });
  }

  const submitForm = form.handleSubmit(({ termId, grades }) =>
    saveCard.mutate(
      { params: { studentId, termId }, body: { grades } },
      { onSuccess: () => returnToCards(t('common:saved'), termId) },
    ),
  );

  return (
    <>
      <FormBody note={t('form.visibilityNote')} isSaving={saveCard.isPending} onSave={submitForm}>
        {selectableTerms && (
          <Controller
            control={form.control}
            name="termId"
            render={({ field }) => (
              <SelectField
                label={t('form.term')}
                options={selectableTerms.map(({ id, name }) => ({ value: id, label: name }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <GradeInputs form={form} />
        {!selectableTerms && (
          <Button
            variant="destructive"
            isCompact
            icon={Trash2}
            label={t('form.delete')}
            isBusy={deleteCard.isPending}
            onPress={deleteSheet.onOpen}
          />
        )}
      </FormBody>
      <ConfirmSheet
        {...deleteSheet}
        title={t('form.delete')}
        message={t('form.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={deleteStoredCard}
      />
      {discardSheet}
    </>
  );
}
