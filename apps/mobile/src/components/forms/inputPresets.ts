import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import type { TextBoxProps } from './TextBox';

export const EMAIL_INPUT: TextBoxProps = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const PASSWORD_INPUT: TextBoxProps = {
  icon: Lock,
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const NEW_PASSWORD_INPUT: TextBoxProps = { ...PASSWORD_INPUT, autoComplete: 'new-password' };

export const ACCOUNT_CODE_INPUT: TextBoxProps = {
  icon: Ticket,
  placeholder: 'XXXXX-XXXXX',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
};
