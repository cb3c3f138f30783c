import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NotificationSummary } from '@netrota/core/api/notifications';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ChildSwitcher } from '../../components/headers/ChildSwitcher';
import { usePillStyles } from '../../components/headers/PillButton';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useUser } from '../../hooks/useUser';
import { SPACING } from '../../theme/metrics';
import { NotificationBell } from '../notifications/NotificationBell';

interface HomeHeaderProps {
  title: string;
  subtitle: string;
  /** The name whose initials the avatar shows; it defaults to `title`. */
  avatarName?: string;
  notifications?: NotificationSummary;
}

export function HomeHeader({
  title,
  subtitle,
  avatarName = title,
  notifications,
}: HomeHeaderProps): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const user = useUser();
  const { pill } = usePillStyles();
  return (
    <Row gap="sm">
      <IconButton
        icon={Menu}
        accessibilityLabel={t('openMenu')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      <ChildSwitcher style={[pill, styles.identity]}>
        <Avatar name={avatarName} variant="primary" />
        <Column isFlexible>
          <AppText variant="rowTitle" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        </Column>
        {user.children.length > 1 && <Icon icon={ChevronsUpDown} color="onSurfaceMuted" size={18} />}
      </ChildSwitcher>
      <NotificationBell summary={notifications} />
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { paddingLeft: 5, paddingRight: SPACING.md, paddingVertical: SPACING.xs },
});
