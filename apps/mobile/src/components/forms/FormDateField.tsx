import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { DateTimeField } from './DateTimeField';

interface FormDateFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** The field that is validated again when this one changes. */
  dependentName?: FieldPath<Values>;
}

export function FormDateField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  dependentName,
}: FormDateFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: dependentName },
  });
  return (
    <DateTimeField
      mode="date"
      label={label}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
