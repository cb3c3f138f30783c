import { useNavigation } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { ShortcutTile } from '../../components/ShortcutTile';

export function TeacherShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" align="stretch">
      <ShortcutTile
        icon={Users}
        color="blue"
        label={t('tabs.classes')}
        onPress={() => navigation.navigate('Classes')}
      />
      <ShortcutTile
        icon={Library}
        color="teal"
        label={t('tabs.questions')}
        onPress={() => navigation.navigate('Questions')}
      />
      <ShortcutTile
        icon={ListChecks}
        color="violet"
        label={t('tabs.quizzes')}
        onPress={() => navigation.navigate('Quizzes')}
      />
    </Row>
  );
}
