import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Announcement } from '@netrota/core/api/announcements';
import { calculatePercent } from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/charts/Bars';
import { DeleteButton } from '../../../components/DeleteButton';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { useDeleteAnnouncement } from '../../../hooks/queries/useAnnouncements';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { showToast } from '../../../utils/toast';

function DeleteAnnouncementButton({ announcementId }: { announcementId: string }): ReactNode {
  const { t } = useTranslation('notifications');
  const deleteAnnouncement = useDeleteAnnouncement();
  return (
    <DeleteButton
      label={t('announcements.delete')}
      message={t('announcements.deleteMessage')}
      isBusy={deleteAnnouncement.isPending}
      onConfirm={() =>
        deleteAnnouncement.mutate(
          { params: { announcementId } },
          { onSuccess: () => showToast(t('announcements.deleted')) },
        )
      }
    />
  );
}

export function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation('notifications');
  const { formatInstant } = useInstantFormatter();
  const { id, title, body, role, className, readCount, recipientCount, createdAt } = announcement;
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={Megaphone} color="violet" />
        <Column isFlexible>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption">{joinDetails(className, t(`audiences.${role ?? 'everyone'}`))}</AppText>
        </Column>
        {/* The key resets the button's state when the list recycles this card. */}
        <DeleteAnnouncementButton key={id} announcementId={id} />
      </Row>
      <AppText>{body}</AppText>
      <Column gap="sm">
        <ProgressBar percent={calculatePercent(readCount, recipientCount)} color="successBar" />
        <Row gap="sm" justify="space-between">
          <AppText variant="label">{t('announcements.readCount', { readCount, recipientCount })}</AppText>
          <AppText variant="caption">{formatInstant(createdAt)}</AppText>
        </Row>
      </Column>
    </Card>
  );
}
