import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletionRequest } from '@netrota/core/api/accountDeletion';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { useFormatter } from '../../hooks/useFormatter';

interface DeletionRequestCardProps {
  request: DeletionRequest;
  isBusy: boolean;
  onErase: () => void;
}

export function DeletionRequestCard({ request, isBusy, onErase }: DeletionRequestCardProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { formatDate } = useFormatter();
  const { user, status, createdAt, completedAt } = request;
  const formatDay = (instant: string): string => formatDate(getTurkeyDate(new Date(instant)), 'long');

  return (
    <Card gap="md">
      <Row gap="md">
        {user ? <Avatar name={user.fullName} /> : <IconTile icon={Check} color="success" />}
        <Column isFlexible>
          <AppText variant="rowTitle">{user?.fullName ?? t('requests.erasedUser')}</AppText>
          {user && <AppText variant="caption">{t(`common:roles.${user.role}`)}</AppText>}
        </Column>
        <Badge label={t(`requests.${status}`)} tone={status === 'open' ? 'warning' : 'success'} />
      </Row>
      <Column gap="xs">
        {user?.email ? <AppText variant="caption">{user.email}</AppText> : null}
        <AppText variant="caption">{t('requests.requestedAt', { time: formatDay(createdAt) })}</AppText>
        {completedAt ? (
          <AppText variant="caption">{t('requests.completedAt', { time: formatDay(completedAt) })}</AppText>
        ) : null}
      </Column>
      {user && (
        <Button
          variant="destructive"
          isCompact
          icon={Trash2}
          label={t('requests.erase')}
          accessibilityLabel={t('requests.eraseUser', { name: user.fullName })}
          isBusy={isBusy}
          onPress={onErase}
        />
      )}
    </Card>
  );
}
