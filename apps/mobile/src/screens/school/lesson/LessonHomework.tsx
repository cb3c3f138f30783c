import type { LessonDetail } from '@netrota/core/api/schoolLessons';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { joinDetails } from '../../../utils/joinDetails';

export function LessonHomework({ lesson: { slotId, date, homework } }: { lesson: LessonDetail }): ReactNode {
  const { t } = useTranslation('school');
  const { formatRelativeDate } = useInstantFormatter();
  const navigation = useNavigation();
  return (
    <>
      <ScreenList
        items={homework}
        getKey={({ id }) => id}
        renderItem={({ id, title, dueDate, doneCount }) => (
          <ListRow
            leading={<IconTile icon={NotebookPen} color="amber" />}
            title={title}
            subtitle={joinDetails(
              t('homework.dueOn', { date: formatRelativeDate(dueDate) }),
              t('homework.doneCount', { count: doneCount }),
            )}
            onPress={() => navigation.navigate('HomeworkDetail', { homeworkId: id })}
          />
        )}
        empty={
          <EmptyState
            icon={NotebookPen}
            title={t('homework.lessonEmptyTitle')}
            message={t('homework.lessonEmptyMessage')}
          />
        }
      />
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('homework.create')}
          onPress={() => navigation.navigate('HomeworkForm', { slotId, date })}
        />
      </ScreenFooter>
    </>
  );
}
