import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ShortcutTile } from '../../../components/ShortcutTile';
import { useUser } from '../../../hooks/useUser';
import { ResultExportRow } from '../../imports/results/ResultExportRow';
import { ClassResultReportRow } from '../../reports/ClassResultReportRow';

export function ExamActions({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation(['exams', 'imports', 'answerKeys']);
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
          <ShortcutTile
            icon={ListChecks}
            color="amber"
            label={t('answerKeys:title')}
            onPress={() => navigation.navigate('AnswerKey', { examId: exam.id })}
          />
        </Row>
      )}
      {exam.resultCount > 0 && (
        <CardList>
          <ListRow
            title={t('answerKeys:analysis.title')}
            subtitle={t('answerKeys:analysis.subtitle')}
            leading={<IconTile icon={ChartColumn} color="violet" />}
            onPress={() => navigation.navigate('QuestionAnalysis', { exam })}
          />
          {exam.published && <ClassResultReportRow exam={exam} />}
          <ResultExportRow exam={exam} />
        </CardList>
      )}
    </>
  );
}
