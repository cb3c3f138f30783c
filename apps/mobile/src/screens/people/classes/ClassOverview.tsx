import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Presentation from 'lucide-react-native/icons/presentation';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassDetail } from '@netrota/core/api/classes';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card, CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ShortcutTile } from '../../../components/ShortcutTile';
import { InviteSlipsRow } from '../../reports/InviteSlipsRow';
import { useGradeFormatter } from './useGradeFormatter';

/** A class's size, shortcuts and teachers. */
export function ClassOverview({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const formatGrade = useGradeFormatter();
  const { id: classId, name, gradeLevel, examTrack, studentCount, teachers } = classDetail;
  return (
    <>
      <Card variant="summary" gap="xs">
        <Row gap="sm">
          <AppText variant="caption" color="onInverseMuted" isFlexible>
            {formatGrade(gradeLevel)}
          </AppText>
          <Badge tone="highlight" label={examTrack} />
        </Row>
        <Row gap="sm" align="baseline">
          <AppText variant="display" color="onInverse">
            {studentCount}
          </AppText>
          <AppText variant="caption" color="onInverseMuted">
            {t('classes.studentUnit', { count: studentCount })}
          </AppText>
        </Row>
      </Card>
      <Row gap="md" align="stretch">
        <ShortcutTile
          icon={CalendarDays}
          color="violet"
          label={t('classes.schedule')}
          onPress={() => navigation.navigate('ScheduleEditor', { classId, className: name })}
        />
        <ShortcutTile
          icon={ChartColumn}
          color="blue"
          label={t('classes.analytics')}
          onPress={() => navigation.navigate('ClassAnalytics', { classId })}
        />
        <ShortcutTile
          icon={UserPlus}
          color="teal"
          label={t('classes.addStudent')}
          onPress={() => navigation.navigate('UserForm', { classId })}
        />
      </Row>
      <CardList>
        <ListRow
          title={t('classes.teachers')}
          subtitle={teachers.map((teacher) => teacher.fullName).join(', ') || t('classes.noTeachers')}
          leading={<IconTile icon={Presentation} color="amber" />}
          onPress={() => navigation.navigate('ClassForm', { storedClass: classDetail })}
        />
        {studentCount > 0 && <InviteSlipsRow classId={classId} className={name} />}
      </CardList>
    </>
  );
}
