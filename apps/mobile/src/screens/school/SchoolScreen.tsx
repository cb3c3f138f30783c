import type { StudentProfile } from '@netrota/core/api/auth';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/headers/PillButton';
import { TabHeader } from '../../components/headers/TabHeader';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectedStudent } from '../../components/states/SelectedStudent';
import { useUser } from '../../hooks/useUser';
import type { TabParamList } from '../../navigation/routes';
import { AbsenceList } from './student/AbsenceList';
import { CoveredTopicList } from './student/CoveredTopicList';
import { HomeworkList } from './student/HomeworkList';

const SEGMENTS = ['absences', 'topics', 'homework'] as const;

function SchoolLinks({
  student: { id, fullName, classId, className },
}: {
  student: StudentProfile;
}): ReactNode {
  const { t } = useTranslation(['school', 'schedule']);
  const navigation = useNavigation();
  return (
    <Row gap="sm" isWrapping>
      {classId && className ? (
        <PillButton
          icon={CalendarDays}
          label={t('schedule:title')}
          onPress={() => navigation.navigate('ClassTimetable', { classId, className })}
        />
      ) : null}
      <PillButton
        icon={GraduationCap}
        label={t('reportCards')}
        onPress={() => navigation.navigate('ReportCards', { studentId: id, studentName: fullName })}
      />
    </Row>
  );
}

/** The School tab of a student or parent. */
export function SchoolScreen(): ReactNode {
  const { t } = useTranslation(['school', 'common']);
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'School'>>();
  const user = useUser();
  const segment = params?.segment ?? (user.role === 'student' ? 'homework' : 'absences');
  const tabHeader = <TabHeader title={t('common:tabs.school')} />;

  const renderHeader = (student: StudentProfile): ReactNode => (
    <>
      {tabHeader}
      <SchoolLinks student={student} />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.navigate('School', { segment: value })}
      />
    </>
  );
  return (
    <SelectedStudent emptyHeader={tabHeader}>
      {(student) => (
        <Screen header={renderHeader(student)}>
          {segment === 'absences' && <AbsenceList studentId={student.id} />}
          {segment === 'topics' && <CoveredTopicList studentId={student.id} />}
          {segment === 'homework' && <HomeworkList studentId={student.id} />}
        </Screen>
      )}
    </SelectedStudent>
  );
}
