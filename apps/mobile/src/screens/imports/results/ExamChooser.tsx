import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/headers/StackHeader';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useExams } from '../../../hooks/queries/useExams';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { ExamStatusBadge } from '../../exams/ExamRow';

export function ExamChooser({ onChoose }: { onChoose: (examId: string) => void }): ReactNode {
  const { t } = useTranslation(['imports', 'exams']);
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const examsQuery = useExams();
  return (
    <Screen header={<StackHeader title={t('results.title')} subtitle={t('results.chooseExam')} />}>
      <QueryView query={examsQuery} skeleton={['rows']}>
        {(exams) => (
          <ScreenList
            items={exams}
            getKey={(exam) => exam.id}
            renderItem={(exam) => (
              <ListRow
                title={exam.title}
                subtitle={joinDetails(
                  exam.type,
                  formatDate(exam.date, 'short'),
                  t('exams:resultCount', { count: exam.resultCount }),
                )}
                trailing={<ExamStatusBadge exam={exam} />}
                onPress={() => onChoose(exam.id)}
              />
            )}
            empty={
              <EmptyState
                icon={FileSpreadsheet}
                title={t('exams:empty.title')}
                message={t('results.noExams')}
              />
            }
          />
        )}
      </QueryView>
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('exams:create')}
          onPress={() => navigation.navigate('ExamForm', { isForImport: true })}
        />
      </ScreenFooter>
    </Screen>
  );
}
