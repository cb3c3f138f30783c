import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { StackHeader } from '../../components/headers/StackHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { SectionHeader } from '../../components/SectionHeader';
import { useSignOut } from '../../components/useSignOut';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { LanguageRow, ThemeRow } from './AppearanceRows';
import { DataDeletionRow } from './DataDeletionRow';
import { DataExportRow } from './DataExportRow';
import { NotificationSwitch } from './NotificationSwitch';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const { deviceInfo } = useServices();
  const { requestSignOut, signOutSheet } = useSignOut();

  return (
    <Screen header={<StackHeader title={t('common:settings')} />}>
      <ScreenScroll>
        <CardList>
          <ListRow
            title={user.fullName}
            subtitle={user.email}
            leading={<Avatar name={user.fullName} variant="primary" />}
          />
          <ListRow
            title={t('password.title')}
            leading={<IconTile icon={KeyRound} color="amber" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </CardList>

        <SectionHeader title={t('preferences')} />
        <CardList>
          <LanguageRow />
          <ThemeRow />
          <NotificationSwitch />
        </CardList>

        <SectionHeader title={t('personalData')} />
        <CardList>
          <ListRow
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            leading={<IconTile icon={ShieldCheck} color="teal" />}
            onPress={() => navigation.navigate('Privacy')}
          />
          <DataExportRow />
          <DataDeletionRow />
        </CardList>

        <Button variant="secondary" icon={LogOut} label={t('common:signOut')} onPress={requestSignOut} />
        <AppText variant="caption" align="center">
          {t('version', { version: deviceInfo.appVersion })}
        </AppText>
      </ScreenScroll>
      {signOutSheet}
    </Screen>
  );
}
