import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announcementTextSchema, type AnnouncementAudience } from '@netrota/core/api/announcements';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useRecipientCount, useSendAnnouncement } from '../../../hooks/queries/useAnnouncements';
import { useClientId } from '../../../hooks/useClientId';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routes';
import { showToast } from '../../../utils/toast';
import { AudienceFields } from './AudienceFields';

function useRecipientNote(audience: AnnouncementAudience): string | undefined {
  const { t } = useTranslation('notifications');
  const count = useRecipientCount(audience).data?.recipientCount;
  if (count === undefined) return undefined;
  return count > 0 ? t('form.recipientCount', { count }) : t('errors.no_recipients');
}

export function AnnouncementFormScreen({ navigation }: ScreenProps<'AnnouncementForm'>): ReactNode {
  const { t } = useTranslation('notifications');
  const id = useClientId();
  const [audience, setAudience] = useState<AnnouncementAudience>({});
  const recipientNote = useRecipientNote(audience);
  const form = useSchemaForm(announcementTextSchema, { title: '', body: '' });
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const confirmation = useDisclosure();
  const sendAnnouncement = useSendAnnouncement();

  function closeForm(): void {
    allowExit();
    showToast(t('form.sent'));
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title={t('announcements.create')} />}>
      <ScreenScroll>
        <AudienceFields audience={audience} onChange={setAudience} />
        <FormTextField form={form} name="title" nextName="body" label={t('form.title')} />
        <FormTextField form={form} name="body" label={t('form.body')} multiline />
      </ScreenScroll>
      <ScreenFooter note={recipientNote}>
        <Button
          label={t('form.send')}
          icon={Send}
          isBusy={sendAnnouncement.isPending}
          onPress={form.handleSubmit(confirmation.onOpen)}
        />
      </ScreenFooter>
      <ConfirmSheet
        {...confirmation}
        title={t('form.confirmTitle')}
        message={`${recipientNote ?? ''} ${t('form.confirmMessage')}`.trim()}
        confirmLabel={t('form.confirm')}
        onConfirm={() =>
          sendAnnouncement.mutate(
            { body: { ...form.getValues(), ...audience, id } },
            { onSuccess: closeForm },
          )
        }
      />
      {discardSheet}
    </Screen>
  );
}
