import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { ShortcutTile } from '../../components/ShortcutTile';

export function AdminShortcuts(): ReactNode {
  const { t } = useTranslation(['institution', 'people']);
  const navigation = useNavigation();
  return (
    <Row gap="md" align="stretch">
      <ShortcutTile
        icon={FileUp}
        color="blue"
        label={t('shortcuts.importResults')}
        onPress={() => navigation.navigate('ResultImport', {})}
      />
      <ShortcutTile
        icon={UserPlus}
        color="teal"
        label={t('people:addUser')}
        onPress={() => navigation.navigate('UserForm', {})}
      />
      <ShortcutTile
        icon={Megaphone}
        color="amber"
        label={t('shortcuts.announce')}
        onPress={() => navigation.navigate('Announcement')}
      />
    </Row>
  );
}
