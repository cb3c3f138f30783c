import { slotChangesSchema } from '@netrota/core/api/schedule';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { useFormOutcome } from '../../components/forms/useFormOutcome';
import { StackHeader } from '../../components/headers/StackHeader';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { useCreateSlot, useDeleteSlot, useUpdateSlot } from '../../hooks/queries/useSchedule';
import { useClientId } from '../../hooks/useClientId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { SlotErrorNotice } from './SlotErrorNotice';
import { SlotFields } from './SlotFields';
import { useLessonFormatter } from './useLessonFormatter';

export function SlotFormScreen({ route }: ScreenProps<'SlotForm'>): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatHour, formatWeekday } = useLessonFormatter();
  const { classId, className, examTrack, weekday, hour, times, slot } = route.params;
  const newSlotId = useClientId();
  const form = useSchemaForm(slotChangesSchema, {
    subjectId: slot?.subjectId,
    teacherId: slot?.teacherId ?? undefined,
    start: times.start,
    end: times.end,
    appliesTimesToWeek: false,
  });
  const { field: weekField } = useController({ control: form.control, name: 'appliesTimesToWeek' });
  const { discardSheet, closeForm } = useFormOutcome(form);
  const createSlot = useCreateSlot();
  const updateSlot = useUpdateSlot();
  const deleteSlot = useDeleteSlot();
  const { error, isPending } = slot ? updateSlot : createSlot;

  const submitForm = form.handleSubmit((fields) => {
    const options = { onSuccess: () => closeForm() };
    if (slot) updateSlot.mutate({ params: { slotId: slot.id }, body: fields }, options);
    else createSlot.mutate({ body: { ...fields, id: newSlotId, classId, weekday, hour } }, options);
  });

  const deleteButton = slot && (
    <DeleteButton
      label={t('form.delete')}
      message={t('form.deleteMessage')}
      isBusy={deleteSlot.isPending}
      onConfirm={() =>
        deleteSlot.mutate(
          { params: { slotId: slot.id } },
          { onSuccess: () => closeForm({ toastText: t('form.deleted') }) },
        )
      }
    />
  );
  const subtitle = joinDetails(className, formatWeekday(weekday), formatHour(hour));

  return (
    <Screen
      header={
        <StackHeader
          title={t(slot ? 'form.edit' : 'form.create')}
          subtitle={subtitle}
          action={deleteButton}
        />
      }
    >
      <ScreenScroll>
        <SlotFields form={form} examTrack={examTrack} />
        {slot && (
          <CardList>
            <SwitchRow
              title={t('form.applyToWeek')}
              subtitle={t('form.applyToWeekHint', { hour })}
              value={weekField.value ?? false}
              onChange={weekField.onChange}
            />
          </CardList>
        )}
      </ScreenScroll>
      <ScreenFooter note={slot && t('form.historyNote')}>
        {error && <SlotErrorNotice error={error} />}
        <Button label={t('common:save')} isBusy={isPending} onPress={submitForm} />
      </ScreenFooter>
      {discardSheet}
    </Screen>
  );
}
