import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Target from 'lucide-react-native/icons/target';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentOverview } from '@netrota/core/api/analytics';
import { getStudyItemName } from '@netrota/core/domain/priorities';
import { calculateTaskTotals } from '@netrota/core/domain/program';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useLocale } from '../../../hooks/useFormatter';
import type { StudentParams } from '../screens';

interface StudentLinksProps {
  student: StudentParams;
  overview: StudentOverview;
}

export function StudentLinks({ student, overview: { program, absentCount } }: StudentLinksProps): ReactNode {
  const { t } = useTranslation(['analytics', 'common', 'program', 'reportCards', 'school']);
  const locale = useLocale();
  const navigation = useNavigation();
  const { doneCount, taskCount } = calculateTaskTotals(program.week.tasks);
  return (
    <CardList>
      <ListRow
        title={t('common:tabs.program')}
        subtitle={
          taskCount > 0
            ? t('program:week.currentCompletion', { doneCount, taskCount })
            : t('program:week.emptyTitle')
        }
        leading={<IconTile icon={CalendarCheck} color="success" />}
        onPress={() => navigation.navigate('StudentProgram', student)}
      />
      <ListRow
        title={t('program:priorities.title')}
        subtitle={program.topPriority && getStudyItemName(program.topPriority, locale)}
        leading={<IconTile icon={Target} color="warning" />}
        onPress={() => navigation.navigate('Priorities', { studentId: student.studentId })}
      />
      <ListRow
        title={t('school:segments.absences')}
        subtitle={t('students.termAbsences', { count: absentCount })}
        leading={<IconTile icon={UserX} color="error" />}
        onPress={() => navigation.navigate('StudentAbsences', student)}
      />
      <ListRow
        title={t('reportCards:title')}
        leading={<IconTile icon={GraduationCap} color="violet" />}
        onPress={() => navigation.navigate('ReportCards', student)}
      />
    </CardList>
  );
}
