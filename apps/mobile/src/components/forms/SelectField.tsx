import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { ChoiceProps, MultiChoiceProps } from '../choice';
import { MultiSelectSheet, SelectSheet } from '../sheets/SelectSheet';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

type PickerFieldProps = FieldProps & { placeholder?: string };

/** Opens a sheet, so it cannot be used inside one: use `ChipGroup` there. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps & ChoiceProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const text = options.find((option) => option.value === value)?.label ?? '';
  return (
    <Field {...fieldProps}>
      <PickerBox {...fieldProps} text={text} icon={ChevronDown} onPress={sheet.onOpen} />
      <SelectSheet {...sheet} title={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function MultiSelectField<Value>({
  options,
  values,
  onChange,
  ...fieldProps
}: PickerFieldProps & MultiChoiceProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const labels = options.filter((option) => values.includes(option.value)).map((option) => option.label);
  return (
    <Field {...fieldProps}>
      <PickerBox {...fieldProps} text={labels.join(', ')} icon={ChevronDown} onPress={sheet.onOpen} />
      <MultiSelectSheet
        {...sheet}
        title={fieldProps.label}
        options={options}
        values={values}
        onChange={onChange}
      />
    </Field>
  );
}
