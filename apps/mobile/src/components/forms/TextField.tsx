import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({
  label,
  hint,
  error,
  secureTextEntry = false,
  ...boxProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = secureTextEntry && (
    <IconButton
      variant="plain"
      icon={isRevealed ? EyeOff : Eye}
      accessibilityLabel={t(isRevealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={revealButton}
        {...boxProps}
      />
    </Field>
  );
}
