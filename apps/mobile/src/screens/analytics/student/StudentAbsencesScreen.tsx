import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import type { ScreenProps } from '../../../navigation/routes';
import { AbsenceList } from '../../school/student/AbsenceList';

export function StudentAbsencesScreen({ route: { params } }: ScreenProps<'StudentAbsences'>): ReactNode {
  const { t } = useTranslation('school');
  return (
    <Screen header={<StackHeader title={params.studentName} subtitle={t('segments.absences')} />}>
      <AbsenceList studentId={params.studentId} />
    </Screen>
  );
}
