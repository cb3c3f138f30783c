import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { QueryView } from '../../../components/states/QueryView';
import { useExam, useExamParticipants } from '../../../hooks/queries/useExams';
import { useUser } from '../../../hooks/useUser';
import type { ScreenProps } from '../../../navigation/routes';
import { ExamActions } from './ExamActions';
import { ExamSummaryCard } from './ExamSummaryCard';
import { ParticipantList } from './ParticipantList';
import { PublishFooter } from './PublishFooter';
import { RanksSwitch } from './RanksSwitch';

/** An exam with its results and averages. Teachers read it; admins also edit and publish it. */
export function ExamOverviewScreen({ route, navigation }: ScreenProps<'ExamOverview'>): ReactNode {
  const { t } = useTranslation('exams');
  const isAdmin = useUser().role === 'admin';
  const examQuery = useExam(route.params.examId);
  const participantsQuery = useExamParticipants(route.params.examId);
  const editButton = isAdmin && examQuery.data && (
    <IconButton
      icon={Pencil}
      accessibilityLabel={t('edit')}
      onPress={() => navigation.navigate('ExamForm', { exam: examQuery.data })}
    />
  );
  return (
    <Screen header={<StackHeader title={examQuery.data?.title ?? t('exam')} action={editButton} />}>
      <QueryView query={examQuery} skeleton={['summary', 'tiles', 'rows']}>
        {(exam) => (
          <QueryView query={participantsQuery} skeleton={['summary', 'tiles', 'rows']}>
            {({ items }) => (
              <>
                <ParticipantList exam={exam} participants={items}>
                  <ExamSummaryCard exam={exam} participantCount={items.length} />
                  <ExamActions exam={exam} />
                  {isAdmin && <RanksSwitch exam={exam} />}
                </ParticipantList>
                {isAdmin && <PublishFooter exam={exam} />}
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
