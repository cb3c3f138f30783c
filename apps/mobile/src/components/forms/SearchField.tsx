import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '@netrota/core/api/schemas';
import { IconButton } from '../IconButton';
import { TextBox } from './TextBox';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={t('search')}
      icon={Search}
      placeholder={placeholder ?? t('search')}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            accessibilityLabel={t('clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
