import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALES } from '@netrota/core/domain/curriculum';
import { AppText } from '../../components/AppText';
import type { ChoiceProps } from '../../components/choice';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SelectSheet } from '../../components/sheets/SelectSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLocale } from '../../hooks/useFormatter';
import { setPreferences, THEME_PREFERENCES, usePreferenceStore } from '../../store/preferenceStore';

function ChoiceRow<Value>({
  title,
  leading,
  ...choice
}: ChoiceProps<Value> & { title: string; leading: ReactNode }): ReactNode {
  const sheet = useDisclosure();
  const selectedOption = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ListRow
        title={title}
        leading={leading}
        trailing={<AppText color="onSurfaceMuted">{selectedOption?.label}</AppText>}
        onPress={sheet.onOpen}
      />
      <SelectSheet {...sheet} {...choice} title={title} />
    </>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <ChoiceRow
      title={t('language')}
      leading={<IconTile icon={Languages} color="cyan" />}
      options={LOCALES.map((value) => ({ value, label: t('languageName', { lng: value }) }))}
      value={useLocale()}
      onChange={(locale) => setPreferences({ locale })}
    />
  );
}

export function ThemeRow(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <ChoiceRow
      title={t('theme.title')}
      leading={<IconTile icon={SunMoon} color="violet" />}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      value={usePreferenceStore((state) => state.theme)}
      onChange={(theme) => setPreferences({ theme })}
    />
  );
}
