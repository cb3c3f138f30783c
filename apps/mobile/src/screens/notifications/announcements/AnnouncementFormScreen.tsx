import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announcementTextSchema, type AnnouncementAudience } from '@netrota/core/api/announcements';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useFormOutcome } from '../../../components/forms/useFormOutcome';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useRecipientCount, useSendAnnouncement } from '../../../hooks/queries/useAnnouncements';
import { useClientId } from '../../../hooks/useClientId';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { AudienceFields } from './AudienceFields';

function useRecipientNote(audience: AnnouncementAudience): string | undefined {
  const { t } = useTranslation('notifications');
  const count = useRecipientCount(audience).data?.recipientCount;
  if (count === undefined) return undefined;
  return count > 0 ? t('form.recipientCount', { count }) : t('errors.no_recipients');
}

export function AnnouncementFormScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const id = useClientId();
  const [audience, setAudience] = useState<AnnouncementAudience>({});
  const recipientNote = useRecipientNote(audience);
  const form = useSchemaForm(announcementTextSchema, { title: '', body: '' });
  const { discardSheet, closeForm } = useFormOutcome(form);
  const confirmation = useDisclosure();
  const sendAnnouncement = useSendAnnouncement();

  function submitForm(): void {
    sendAnnouncement.mutate(
      { body: { ...form.getValues(), ...audience, id } },
      { onSuccess: () => closeForm({ toastText: t('form.sent') }) },
    );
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
        onConfirm={submitForm}
      />
      {discardSheet}
    </Screen>
  );
}
