import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserDetail } from '@netrota/core/api/people';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';

export function TaughtClassesSection({ teacher }: { teacher: UserDetail }): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const rows = teacher.taughtClasses.map(({ id, name }) => (
    <ListRow
      key={id}
      title={name}
      leading={<IconTile icon={Users} color="violet" />}
      onPress={() => navigation.navigate('ClassDetail', { classId: id })}
    />
  ));
  return (
    <>
      <SectionHeader title={t('segments.classes')} />
      {rows.length > 0 ? <CardList>{rows}</CardList> : <Notice text={t('detail.noClasses')} />}
    </>
  );
}
