import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnnouncementAudience } from '@netrota/core/api/announcements';
import { USER_ROLES } from '@netrota/core/domain/users';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/forms/Field';
import { SelectField } from '../../../components/forms/SelectField';
import { useClasses } from '../../../hooks/queries/useClasses';
import { getErrorText } from '../../../i18n/errorText';

interface AudienceFieldsProps {
  audience: AnnouncementAudience;
  onChange: (audience: AnnouncementAudience) => void;
}

export function AudienceFields({ audience, onChange }: AudienceFieldsProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { data: classes, error } = useClasses();
  const classOptions = classes?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <>
      <Field label={t('form.recipients')}>
        <ChipGroup
          isWrapping
          options={[undefined, ...USER_ROLES].map((value) => ({
            value,
            label: t(`audiences.${value ?? 'everyone'}`),
          }))}
          value={audience.role}
          onChange={(role) => onChange({ ...audience, role })}
        />
      </Field>
      <SelectField
        label={t('form.class')}
        options={[{ value: undefined, label: t('form.wholeInstitution') }, ...classOptions]}
        value={audience.classId}
        onChange={(classId) => onChange({ ...audience, classId })}
        error={error && !classes ? getErrorText(error) : undefined}
      />
    </>
  );
}
