import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AssignableClass } from '@netrota/core/api/quizSchemas';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { useToday } from '../../../hooks/useTurkeyClock';
import { InstantFields } from '../InstantFields';
import { AssigneeClassRow } from './AssigneeClassRow';
import { createDefaultOpensAt, type QuizForm } from './quizForm';

interface AssignmentStepProps {
  form: QuizForm;
  classes: AssignableClass[];
  onContinue: () => unknown;
}

export function AssignmentStep({ form, classes, onContinue }: AssignmentStepProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const today = useToday();
  const assigneeIds = useController({ control: form.control, name: 'assigneeIds' });
  const opensAt = useController({ control: form.control, name: 'opensAt' });
  const dueAt = useController({ control: form.control, name: 'dueAt' });
  return (
    <>
      <ScreenScroll>
        <FormTextField
          form={form}
          name="title"
          label={t('builder.title')}
          placeholder={t('builder.titlePlaceholder')}
          autoCapitalize="words"
        />
        <Field label={t('builder.assignees')} error={assigneeIds.fieldState.error?.message}>
          {classes.length === 0 ? (
            <Notice tone="warning" text={t('builder.noClasses')} />
          ) : (
            <CardList>
              {classes.map((assignableClass) => (
                <AssigneeClassRow
                  key={assignableClass.id}
                  assignableClass={assignableClass}
                  assigneeIds={assigneeIds.field.value}
                  onChange={assigneeIds.field.onChange}
                />
              ))}
            </CardList>
          )}
        </Field>
        <CardList>
          <SwitchRow
            title={t('builder.opensNow')}
            value={!opensAt.field.value}
            onChange={(opensNow) => opensAt.field.onChange(opensNow ? null : createDefaultOpensAt(today))}
          />
        </CardList>
        {opensAt.field.value ? (
          <InstantFields
            dateLabel={t('builder.openDate')}
            timeLabel={t('builder.openTime')}
            value={opensAt.field.value}
            onChange={opensAt.field.onChange}
          />
        ) : null}
        <InstantFields
          dateLabel={t('builder.dueDate')}
          timeLabel={t('builder.dueTime')}
          value={dueAt.field.value}
          onChange={dueAt.field.onChange}
          error={dueAt.fieldState.error?.message}
        />
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t('builder.showPreview')} onPress={onContinue} />
      </ScreenFooter>
    </>
  );
}
