import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { useNotificationPermission } from '../../hooks/queries/useNotificationPermission';
import { useUser } from '../../hooks/useUser';

/** Offers the system's permission dialog beside the notifications that it concerns, until it is answered. */
export function PermissionPrompt(): ReactNode {
  const { t } = useTranslation('notifications');
  const { notificationsEnabled } = useUser();
  const { permission, requestPermission } = useNotificationPermission();
  if (!notificationsEnabled || permission !== 'undetermined') return null;
  return (
    <Card variant="highlight" gap="md">
      <Row gap="md">
        <IconTile icon={BellRing} color="highlight" />
        <Column isFlexible>
          <AppText variant="rowTitle">{t('permission.title')}</AppText>
          <AppText variant="caption">{t('permission.message')}</AppText>
        </Column>
      </Row>
      <Button label={t('permission.allow')} isCompact onPress={requestPermission} />
    </Card>
  );
}
