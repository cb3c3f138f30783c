import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { DeleteButton } from '../../../components/DeleteButton';
import { StackHeader } from '../../../components/headers/StackHeader';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { QueryView } from '../../../components/states/QueryView';
import { useDeleteHomework, useHomework } from '../../../hooks/queries/useHomework';
import { useStudentCaption } from '../../../hooks/useStudentCaption';
import type { ScreenProps } from '../../../navigation/routes';
import { showToast } from '../../../utils/toast';
import { useLessonFormatter } from '../../schedule/useLessonFormatter';
import { HomeworkBadge } from './HomeworkBadge';
import { HomeworkSummary } from './HomeworkSummary';

export function HomeworkDetailScreen({ route, navigation }: ScreenProps<'HomeworkDetail'>): ReactNode {
  const { t } = useTranslation('school');
  const { formatLessonTitle } = useLessonFormatter();
  const formatCaption = useStudentCaption();
  const { homeworkId } = route.params;
  const homeworkQuery = useHomework(homeworkId);
  const deleteHomework = useDeleteHomework();
  const { data } = homeworkQuery;

  function closeScreen(): void {
    showToast(t('homework.deleted'));
    navigation.goBack();
  }

  const deleteButton = data && (
    <DeleteButton
      label={t('homework.delete')}
      message={t('homework.deleteMessage', { title: data.title })}
      isBusy={deleteHomework.isPending}
      onConfirm={() => deleteHomework.mutate({ params: { homeworkId } }, { onSuccess: closeScreen })}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('homework.name')}
          subtitle={data && formatLessonTitle(data)}
          action={deleteButton}
        />
      }
    >
      <QueryView query={homeworkQuery} skeleton={['summary', 'rows']}>
        {(homework) => (
          <ScreenList
            header={<HomeworkSummary homework={homework} />}
            items={homework.students}
            getKey={(student) => student.studentId}
            renderItem={(student) => (
              <ListRow
                leading={<Avatar name={student.fullName} />}
                title={student.fullName}
                subtitle={formatCaption(student)}
                trailing={
                  <HomeworkBadge
                    isDone={homework.doneBy.includes(student.studentId)}
                    dueDate={homework.dueDate}
                  />
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
