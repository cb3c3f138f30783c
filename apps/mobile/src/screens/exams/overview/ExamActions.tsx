import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { CardList } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ShortcutTile } from '../../../components/ShortcutTile';
import { useUser } from '../../../hooks/useUser';
import { ResultExportRow } from '../../imports/results/ResultExportRow';

export function ExamActions({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation(['exams', 'imports']);
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'admin';
  return (
    <>
      {isAdmin && (
        <Row gap="md" align="stretch">
          <ShortcutTile
            icon={FileUp}
            color="blue"
            label={t('imports:results.title')}
            onPress={() => navigation.navigate('ResultImport', { examId: exam.id })}
          />
          <ShortcutTile
            icon={Keyboard}
            color="teal"
            label={t('detail.enterResults')}
            onPress={() => navigation.navigate('ResultEntry', { exam })}
          />
        </Row>
      )}
      {exam.resultCount > 0 && (
        <CardList>
          <ResultExportRow exam={exam} />
        </CardList>
      )}
    </>
  );
}
