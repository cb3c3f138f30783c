import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassStudent } from '@netrota/core/api/classes';
import { Avatar } from '../../../components/Avatar';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useClass } from '../../../hooks/queries/useClasses';
import { useStudentCaption } from '../../../hooks/useStudentCaption';
import type { ScreenProps } from '../../../navigation/routes';
import { joinDetails } from '../../../utils/joinDetails';
import { UserStatusBadge } from '../UserRow';
import { ClassOverview } from './ClassOverview';

export function ClassDetailScreen({ route, navigation }: ScreenProps<'ClassDetail'>): ReactNode {
  const { t } = useTranslation('people');
  const formatStudentCaption = useStudentCaption();
  const { classId } = route.params;
  const classQuery = useClass(classId);

  function renderStudent(student: ClassStudent): ReactNode {
    return (
      <ListRow
        title={student.fullName}
        subtitle={joinDetails(
          formatStudentCaption(student),
          student.studyField && t(`studyFields.${student.studyField}`),
        )}
        leading={<Avatar name={student.fullName} />}
        badge={student.status === 'pending' && <UserStatusBadge status={student.status} />}
        onPress={() => navigation.navigate('UserDetail', { userId: student.id })}
      />
    );
  }

  const selectAction = {
    label: t('classes.select'),
    onPress: () => navigation.navigate('StudentSelection', { classId }),
  };
  const editButton = classQuery.data && (
    <IconButton
      icon={Pencil}
      accessibilityLabel={t('classes.edit')}
      onPress={() => navigation.navigate('ClassForm', { storedClass: classQuery.data })}
    />
  );
  return (
    <Screen header={<StackHeader title={classQuery.data?.name ?? t('fields.class')} action={editButton} />}>
      <QueryView query={classQuery} skeleton={['summary', 'tiles', 'rows']}>
        {(classDetail) => (
          <ScreenList
            items={classDetail.students}
            getKey={(student) => student.id}
            renderItem={renderStudent}
            header={
              <>
                <ClassOverview classDetail={classDetail} />
                <SectionHeader
                  title={t('classes.students')}
                  action={classDetail.studentCount > 0 ? selectAction : undefined}
                />
              </>
            }
            empty={
              <Notice
                text={t('classes.noStudents')}
                onPress={() => navigation.navigate('StudentSelection', {})}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
