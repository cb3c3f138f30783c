import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { CountInput } from './CountInput';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** An integer that is stepped or typed. `onChange` receives only values from `min` to `max`. */
export function Stepper({ label, value, min, max, step = 1, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  // Text that is still being typed may be empty or below `min`.
  const [typedValue, setTypedValue] = useState<number | null>();

  function changeValue(newValue: number): void {
    setTypedValue(undefined);
    onChange(Math.min(max, Math.max(min, newValue)));
  }

  function changeTypedValue(newValue: number | null): void {
    changeValue(newValue ?? min);
    if (newValue === null || newValue < min) setTypedValue(newValue);
  }

  return (
    <Row gap="sm">
      <AppText variant="rowTitle" isFlexible>
        {label}
      </AppText>
      <IconButton
        variant="muted"
        icon={Minus}
        accessibilityLabel={t('decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - step)}
      />
      <CountInput
        aria-label={label}
        value={typedValue === undefined ? value : typedValue}
        onChange={changeTypedValue}
        onBlur={() => setTypedValue(undefined)}
      />
      <IconButton
        variant="muted"
        icon={Plus}
        accessibilityLabel={t('increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + step)}
      />
    </Row>
  );
}
