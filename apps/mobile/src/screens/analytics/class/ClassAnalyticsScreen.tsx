import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportScope } from '@netrota/core/api/results';
import { listExamTypes } from '@netrota/core/domain/curriculum';
import { getWeekStart } from '@netrota/core/domain/dates';
import { StackHeader } from '../../../components/headers/StackHeader';
import { WeekSwitcher } from '../../../components/headers/WeekSwitcher';
import { DEFAULT_LAST_EXAM_COUNT, ScopeSelector } from '../../../components/results/ScopeSelector';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useClass } from '../../../hooks/queries/useClasses';
import { useToday } from '../../../hooks/useTurkeyClock';
import { useUser } from '../../../hooks/useUser';
import type { ScreenProps } from '../../../navigation/routes';
import { ClassPrograms } from './ClassPrograms';
import { ClassProgress } from './ClassProgress';
import { ClassStudents } from './ClassStudents';

const STAFF_SEGMENTS = ['progress', 'students'] as const;
const GUIDANCE_SEGMENTS = [...STAFF_SEGMENTS, 'programs'] as const;
type ClassSegment = (typeof GUIDANCE_SEGMENTS)[number];

export function ClassAnalyticsScreen({ route }: ScreenProps<'ClassAnalytics'>): ReactNode {
  const { t } = useTranslation('analytics');
  const { classId } = route.params;
  const segments = useUser().isGuidance ? GUIDANCE_SEGMENTS : STAFF_SEGMENTS;
  const classQuery = useClass(classId);
  const schoolClass = classQuery.data;
  const [segment, setSegment] = useState<ClassSegment>('progress');
  const [selectedScope, setSelectedScope] = useState<ReportScope>();
  const [weekStart, setWeekStart] = useState(getWeekStart(useToday()));
  const examTypes = schoolClass ? listExamTypes(schoolClass.examTrack) : [];
  const [examType] = examTypes;

  if (!schoolClass?.studentCount || !examType) {
    return (
      <Screen header={<StackHeader title={schoolClass?.name ?? t('class.title')} />}>
        <QueryView query={classQuery} skeleton={['chart', 'rows']}>
          {() => (
            <ScreenScroll>
              <EmptyState icon={Users} title={t('class.emptyTitle')} message={t('class.emptyMessage')} />
            </ScreenScroll>
          )}
        </QueryView>
      </Screen>
    );
  }

  const scope = selectedScope ?? { examType, lastExamCount: DEFAULT_LAST_EXAM_COUNT };
  const header = (
    <>
      <StackHeader
        title={schoolClass.name}
        action={
          segment === 'programs' ? (
            <WeekSwitcher weekStart={weekStart} onChange={setWeekStart} />
          ) : (
            <ScopeSelector scope={scope} examTypes={examTypes} onChange={setSelectedScope} />
          )
        }
      />
      <SegmentedControl
        options={segments.map((value) => ({ value, label: t(`class.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );
  return (
    <Screen header={header}>
      {segment === 'progress' && (
        <ClassProgress classId={classId} className={schoolClass.name} scope={scope} />
      )}
      {segment === 'students' && <ClassStudents classId={classId} scope={scope} />}
      {segment === 'programs' && <ClassPrograms classId={classId} weekStart={weekStart} />}
    </Screen>
  );
}
