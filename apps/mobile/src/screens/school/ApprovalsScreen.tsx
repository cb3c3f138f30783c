import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/headers/TabHeader';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabParamList } from '../../navigation/routes';
import { ApprovedBatches } from './approvals/ApprovedBatches';
import { BatchList } from './approvals/BatchList';
import { MissingLessons } from './approvals/MissingLessons';
import { PendingBatches } from './approvals/PendingBatches';
import { ATTENDANCE_STATES } from './attendanceAppearance';

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation(['school', 'common']);
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'Approvals'>>();
  const segment = params?.segment ?? 'submitted';
  const header = (
    <>
      <TabHeader title={t('common:tabs.approvals')} />
      <SegmentedControl
        options={ATTENDANCE_STATES.map((value) => ({ value, label: t(`approvals.segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.navigate('Approvals', { segment: value })}
      />
    </>
  );
  return (
    <Screen header={header}>
      {segment === 'submitted' && <PendingBatches />}
      {segment === 'missing' && <MissingLessons />}
      {segment === 'approved' && <ApprovedBatches />}
      {segment === 'rejected' && <BatchList status="rejected" />}
    </Screen>
  );
}
