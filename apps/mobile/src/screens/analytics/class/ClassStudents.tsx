import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StudentPerformance } from '@netrota/core/api/analyticsClasses';
import type { ReportScope } from '@netrota/core/api/results';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ChipGroup } from '../../../components/ChipGroup';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ChangeBadge } from '../../../components/results/ChangeBadge';
import { ScreenList } from '../../../components/screen/ScreenList';
import { QueryView } from '../../../components/states/QueryView';
import { useClassProgress } from '../../../hooks/queries/useAnalytics';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinDetails';
import { sortStudents, STUDENT_SORT_KEYS, type StudentSortKey } from './sortStudents';

function PerformanceRow({ student }: { student: StudentPerformance }): ReactNode {
  const { t } = useTranslation(['analytics', 'results']);
  const { formatNet } = useFormatter();
  const navigation = useNavigation();
  const { studentId, fullName, examCount, averageNet, netChange } = student;
  const trailing = (
    <Column align="flex-end">
      {averageNet === null ? (
        <Badge tone="warning" label={t('results:partial')} />
      ) : (
        <AppText variant="heading">{formatNet(averageNet)}</AppText>
      )}
      <ChangeBadge change={netChange} />
    </Column>
  );
  return (
    <ListRow
      title={fullName}
      subtitle={examCount > 0 ? t('results:list.examCount', { count: examCount }) : t('students.noResults')}
      leading={<Avatar name={fullName} />}
      trailing={examCount > 0 && trailing}
      onPress={() => navigation.navigate('StudentOverview', { studentId, studentName: fullName })}
    />
  );
}

export function ClassStudents({ classId, scope }: { classId: string; scope: ReportScope }): ReactNode {
  const { t } = useTranslation('analytics');
  const reportQuery = useClassProgress(classId, scope);
  const [sortKey, setSortKey] = useState<StudentSortKey>('fullName');
  const sortOptions = STUDENT_SORT_KEYS.map((value) => ({ value, label: t(`students.sort.${value}`) }));
  return (
    <>
      <View style={styles.sortBar}>
        <ChipGroup options={sortOptions} value={sortKey} onChange={setSortKey} />
      </View>
      <QueryView query={reportQuery} skeleton={['rows']}>
        {({ students }) => (
          // The key returns to the top, and keeps recycled rows from staying in the old screen reader order.
          <ScreenList
            key={sortKey}
            header={
              <AppText variant="caption">
                {joinDetails(t('studentCount', { count: students.length }), t('students.legend'))}
              </AppText>
            }
            items={sortStudents(students, sortKey)}
            getKey={(student) => student.studentId}
            renderItem={(student) => <PerformanceRow student={student} />}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  sortBar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
