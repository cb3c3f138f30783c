import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/headers/TabHeader';
import { SelectedStudent } from '../../components/states/SelectedStudent';
import type { TabParamList } from '../../navigation/routes';
import { StudentExams } from './StudentExams';

/** The Exams tab of a student or parent. */
export function ExamsTabScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'Exams'>>();
  const renderHeader = (action?: ReactNode): ReactNode => (
    <TabHeader title={t('tabs.exams')} action={action} />
  );
  return (
    <SelectedStudent emptyHeader={renderHeader()}>
      {(student) => (
        <StudentExams
          studentId={student.id}
          segment={params?.segment ?? 'results'}
          onSegmentChange={(segment) => navigation.navigate('Exams', { segment })}
          renderHeader={renderHeader}
        />
      )}
    </SelectedStudent>
  );
}
