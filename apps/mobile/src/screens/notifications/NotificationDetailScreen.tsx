import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { StackHeader } from '../../components/headers/StackHeader';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { NotificationIcon } from './NotificationIcon';

export function NotificationDetailScreen({ route }: ScreenProps<'NotificationDetail'>): ReactNode {
  const { t } = useTranslation('notifications');
  const { institutionName } = useUser();
  const { formatInstant } = useInstantFormatter();
  const { notification } = route.params;
  const isAnnouncement = notification.target?.type === 'announcement';
  return (
    <Screen header={<StackHeader title={t(isAnnouncement ? 'announcement' : 'notification')} />}>
      <ScreenScroll>
        <Card gap="md">
          <Row gap="md">
            <NotificationIcon notification={notification} />
            <Column isFlexible>
              <AppText variant="rowTitle">{institutionName}</AppText>
              <AppText variant="caption">{formatInstant(notification.createdAt)}</AppText>
            </Column>
          </Row>
          <Divider />
          <AppText role="heading" variant="title" selectable>
            {notification.title}
          </AppText>
          <AppText variant="paragraph" selectable>
            {notification.body}
          </AppText>
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
