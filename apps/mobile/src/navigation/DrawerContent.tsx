import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { BrandMark } from '../components/BrandMark';
import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { IconTile } from '../components/IconTile';
import { Column, Row } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { GradientBackground } from '../components/screen/GradientBackground';
import { useSignOut } from '../components/useSignOut';
import { useUser } from '../hooks/useUser';
import { SPACING } from '../theme/metrics';
import { joinDetails } from '../utils/joinDetails';

export function DrawerContent({ navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const insets = useSafeAreaInsets();
  const { requestSignOut, signOutSheet } = useSignOut();

  function openScreen(name: 'Notifications' | 'Settings'): void {
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  function closeAndSignOut(): void {
    navigation.closeDrawer();
    requestSignOut();
  }

  return (
    <Column isFlexible style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <GradientBackground />
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="md">
          <Avatar name={user.fullName} variant="primary" isLarge />
          <Column>
            <AppText variant="title">{user.fullName}</AppText>
            <AppText color="onSurfaceMuted">
              {joinDetails(
                t(`roles.${user.isGuidance ? 'guidanceTeacher' : user.role}`),
                user.institutionName,
              )}
            </AppText>
          </Column>
        </Column>
        <Column isFlexible gap="md">
          <CardList>
            <ListRow
              title={t('notifications')}
              leading={<IconTile icon={Bell} color="blue" />}
              onPress={() => openScreen('Notifications')}
            />
            <ListRow
              title={t('settings')}
              leading={<IconTile icon={Settings} color="teal" />}
              onPress={() => openScreen('Settings')}
            />
          </CardList>
          <Button variant="secondary" icon={LogOut} label={t('signOut')} onPress={closeAndSignOut} />
        </Column>
        <Row gap="sm">
          <BrandMark size={28} />
          <AppText variant="heading">{t('appName')}</AppText>
        </Row>
      </ScrollView>
      {signOutSheet}
    </Column>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg } });
