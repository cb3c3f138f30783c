import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findErrorField, getErrorText } from '../../i18n/errorText';
import type { RequestErrorCode } from '../../services/RequestError';
import { showErrorToast, showToast } from '../../utils/toast';
import { useDiscardGuard } from './useDiscardGuard';

interface FormOutcome {
  /** Render it once in the screen. */
  discardSheet: ReactNode;
  /** Shows a toast and leaves the screen without asking. By default it says "Saved" and goes back. */
  closeForm: (options?: { toastText?: string; action?: NavigationAction }) => void;
  /** The callbacks of the mutation that saves the form. */
  saveCallbacks: { onSuccess: () => void; onError: (error: Error) => void };
}

/**
 * Guards a form's unsaved input and handles its save: a success closes the form, and a refusal
 * appears beside the field in `fieldsByCode`, or else in a toast.
 */
export function useFormOutcome<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  fieldsByCode: Partial<Record<RequestErrorCode, FieldPath<Values>>> = {},
): FormOutcome {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);

  const closeForm: FormOutcome['closeForm'] = ({
    toastText = t('saved'),
    action = CommonActions.goBack(),
  } = {}) => {
    allowExit();
    showToast(toastText);
    navigation.dispatch(action);
  };

  function showSaveError(error: Error): void {
    const field = findErrorField(error, fieldsByCode);
    if (field) form.setError(field, { message: getErrorText(error) }, { shouldFocus: true });
    else showErrorToast(error);
  }

  return { discardSheet, closeForm, saveCallbacks: { onSuccess: () => closeForm(), onError: showSaveError } };
}
