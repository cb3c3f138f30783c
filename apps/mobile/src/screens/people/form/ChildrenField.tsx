import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/forms/Field';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { LinkedUserList } from '../LinkedUserList';
import { UserPickerSheet } from '../UserPickerSheet';
import type { UserFormControl } from './userFormSchema';

export function ChildrenField({ form }: { form: UserFormControl }): ReactNode {
  const { t } = useTranslation('people');
  const picker = useDisclosure();
  const { value: children, onChange } = useController({ control: form.control, name: 'children' }).field;
  return (
    <Field label={t('links.student.title')}>
      <LinkedUserList
        role="student"
        users={children}
        onAdd={picker.onOpen}
        onRemove={(child) => onChange(children.filter(({ id }) => id !== child.id))}
      />
      <UserPickerSheet
        {...picker}
        role="student"
        excludedUsers={children}
        onSelect={(child) => onChange([...children, child])}
      />
    </Field>
  );
}
