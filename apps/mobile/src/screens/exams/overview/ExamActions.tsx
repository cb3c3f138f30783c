import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { Row } from '../../../components/Layout';
import { ShortcutTile } from '../../../components/ShortcutTile';
import { useUser } from '../../../hooks/useUser';

export function ExamActions({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation('exams');
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'admin';
  return (
    <>
      {isAdmin && (
        <Row gap="md" align="stretch">
          <ShortcutTile
            icon={Keyboard}
            color="teal"
            label={t('detail.enterResults')}
            onPress={() => navigation.navigate('ResultEntry', { exam })}
          />
        </Row>
      )}
    </>
  );
}
