import { StackActions, useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Term } from '@netrota/core/api/institution';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/forms/SelectField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeleteReportCard, useSaveReportCard } from '../../hooks/queries/useReportCards';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../utils/toast';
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
  const navigation = useNavigation();
  const form = useSchemaForm(reportCardDraftSchema, draft);
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const saveCard = useSaveReportCard();
  const deleteCard = useDeleteReportCard();
  const deleteSheet = useDisclosure();

  function closeForm(toastText: string, termId?: string): void {
    allowExit();
    showToast(toastText);
    navigation.dispatch(StackActions.popTo('ReportCards', { studentId, termId }, { merge: true }));
  }

  function deleteStoredCard(): void {
    const params = { studentId, termId: draft.termId };
    deleteCard.mutate({ params }, { onSuccess: () => closeForm(t('form.deleted')) });
  }

  const submitForm = form.handleSubmit(({ termId, grades }) =>
    saveCard.mutate(
      { params: { studentId, termId }, body: { grades } },
      { onSuccess: () => closeForm(t('common:saved'), termId) },
    ),
  );

  return (
    <>
      <ScreenScroll>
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
      </ScreenScroll>
      <ScreenFooter note={t('form.visibilityNote')}>
        <Button label={t('common:save')} isBusy={saveCard.isPending} onPress={submitForm} />
      </ScreenFooter>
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
