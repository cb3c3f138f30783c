import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '../../utils/toggleItem';
import { Button } from '../Button';
import type { ChoiceProps, MultiChoiceProps } from '../choice';
import { OptionList } from './OptionList';
import { Sheet, type SheetControl } from './Sheet';

type TitledSheet = SheetControl & { title: string };

export function SelectSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: TitledSheet & ChoiceProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }
  return (
    <Sheet {...sheetProps} hasOwnScroll>
      <OptionList role="radio" options={options} selectedValues={[value]} onPress={selectValue} />
    </Sheet>
  );
}

export function MultiSelectSheet<Value>({
  options,
  values,
  onChange,
  ...sheetProps
}: TitledSheet & MultiChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} hasOwnScroll footer={<Button label={t('done')} onPress={sheetProps.onClose} />}>
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={values}
        onPress={(value) => onChange(toggleItem(values, value))}
      />
    </Sheet>
  );
}
