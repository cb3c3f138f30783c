import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { UserDetail } from '@netrota/core/api/people';
import { LOCALES } from '@netrota/core/domain/curriculum';
import { USER_ROLES } from '@netrota/core/domain/users';
import { CardList } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/FormTextField';
import { EMAIL_INPUT } from '../../../components/forms/inputPresets';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { FormSegmentedField } from '../FormSegmentedField';
import { ChildrenField } from './ChildrenField';
import { StudentFields } from './StudentFields';
import type { UserFormControl } from './userFormSchema';

function GuidanceSwitch({ form }: { form: UserFormControl }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const { field } = useController({ control: form.control, name: 'isGuidance' });
  return (
    <CardList>
      <SwitchRow
        title={t('common:roles.guidanceTeacher')}
        subtitle={t('fields.guidanceHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </CardList>
  );
}

export function UserFormFields({ form, user }: { form: UserFormControl; user?: UserDetail }): ReactNode {
  const { t } = useTranslation('people');
  const role = useWatch({ control: form.control, name: 'role' });
  const needsInvite = !user || user.status === 'pending';
  return (
    <>
      {!user && (
        <FormSegmentedField
          form={form}
          name="role"
          label={t('fields.role')}
          options={USER_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        />
      )}
      <FormTextField
        form={form}
        name="fullName"
        nextName={role === 'student' ? 'studentNumber' : 'email'}
        label={t('fields.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {role === 'student' && <StudentFields form={form} />}
      {role === 'teacher' && <GuidanceSwitch form={form} />}
      {role === 'parent' && !user && <ChildrenField form={form} />}
      <FormTextField
        form={form}
        name="email"
        nextName="phone"
        label={t('fields.email')}
        hint={needsInvite ? t('fields.emailHint') : undefined}
        {...EMAIL_INPUT}
        // The system would suggest the admin's own address.
        autoComplete="off"
      />
      <FormTextField
        form={form}
        name="phone"
        label={t('fields.phone')}
        placeholder={t('fields.phonePlaceholder')}
        icon={Phone}
        inputMode="tel"
      />
      {needsInvite && (
        <FormSegmentedField
          form={form}
          name="locale"
          label={t('fields.locale')}
          options={LOCALES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        />
      )}
    </>
  );
}
