import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { USER_STATUSES, type UserFilter } from '@netrota/core/api/people';
import { USER_ROLES } from '@netrota/core/domain/users';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/forms/Field';
import { SearchField } from '../../../components/forms/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useClassOptions } from '../useClassOptions';

interface UserFilterBarProps {
  filter: UserFilter;
  onChange: (filter: UserFilter) => void;
}

export function UserFilterBar({ filter, onChange }: UserFilterBarProps): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const sheet = useDisclosure();
  const classOptions = useClassOptions();
  const allOption = { value: undefined, label: t('common:all') };
  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <SearchField
            value={filter.search ?? ''}
            onChangeText={(search) => onChange({ ...filter, search })}
            placeholder={t('list.searchPlaceholder')}
          />
        </Column>
        <IconButton
          variant={filter.classId || filter.status ? 'primary' : 'surface'}
          icon={SlidersHorizontal}
          accessibilityLabel={t('list.filter')}
          onPress={sheet.onOpen}
        />
      </Row>
      <ChipGroup
        options={[allOption, ...USER_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))]}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role })}
      />
      <Sheet
        {...sheet}
        title={t('list.filter')}
        footer={<Button label={t('common:done')} onPress={sheet.onClose} />}
      >
        <Field label={t('list.status')} hint={t('list.statusHint')}>
          <ChipGroup
            isWrapping
            options={[allOption, ...USER_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))]}
            value={filter.status}
            onChange={(status) => onChange({ ...filter, status })}
          />
        </Field>
        <Field label={t('fields.class')}>
          <ChipGroup
            isWrapping
            options={[allOption, ...classOptions]}
            value={filter.classId}
            onChange={(classId) => onChange({ ...filter, classId })}
          />
        </Field>
      </Sheet>
    </>
  );
}
