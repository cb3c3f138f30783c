import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { Option } from '../../components/choice';
import { Field } from '../../components/forms/Field';
import { SegmentedControl } from '../../components/SegmentedControl';

interface FormSegmentedFieldProps<Values extends FieldValues, Output, Name extends FieldPath<Values>> {
  form: UseFormReturn<Values, unknown, Output>;
  name: Name;
  label: string;
  options: Option<FieldPathValue<Values, Name>>[];
}

export function FormSegmentedField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  form,
  name,
  label,
  options,
}: FormSegmentedFieldProps<Values, Output, Name>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <Field label={label}>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
