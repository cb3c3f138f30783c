import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStudyItemName, PRIORITY_EXAM_COUNT, type Priority } from '@netrota/core/domain/priorities';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Row } from '../../../components/Layout';
import { PriorityList } from '../../../components/PriorityList';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { SectionHeader } from '../../../components/SectionHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { usePriorities } from '../../../hooks/queries/usePriorities';
import { useFormatter, useLocale } from '../../../hooks/useFormatter';
import type { ScreenProps } from '../../../navigation/routes';
import { joinDetails } from '../../../utils/joinDetails';

function PotentialGainCard({ priority }: { priority: Priority }): ReactNode {
  const { t } = useTranslation('program');
  const { formatSignedNet } = useFormatter();
  const locale = useLocale();
  return (
    <Card variant="summary">
      <AppText variant="caption" color="onInverseMuted">
        {joinDetails(t('priorities.first'), getStudyItemName(priority, locale))}
      </AppText>
      <Row gap="sm" align="baseline">
        <AppText variant="display" color="highlight">
          {formatSignedNet(priority.netLossPerExam)}
        </AppText>
        <AppText variant="caption" color="onInverseMuted">
          {t('priorities.unit')}
        </AppText>
      </Row>
      <AppText variant="caption" color="onInverseMuted">
        {t('priorities.gain')}
      </AppText>
    </Card>
  );
}

function PrioritySection({
  title,
  ...listProps
}: {
  title: string;
  studentId: string;
  priorities: Priority[];
}): ReactNode {
  const { t } = useTranslation('program');
  if (listProps.priorities.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={t('priorities.scope', { count: PRIORITY_EXAM_COUNT })} />
      <PriorityList {...listProps} />
    </>
  );
}

function PrioritiesContent({
  studentId,
  priorities,
}: {
  studentId: string;
  priorities: Priority[];
}): ReactNode {
  const { t } = useTranslation('program');
  const [topPriority] = priorities;
  if (!topPriority)
    return (
      <EmptyState icon={Target} title={t('priorities.emptyTitle')} message={t('priorities.emptyMessage')} />
    );
  const topics = priorities.filter((priority) => priority.topicId !== null);
  const subjects = priorities.filter((priority) => priority.topicId === null);
  return (
    <>
      <PotentialGainCard priority={topPriority} />
      <PrioritySection title={t('priorities.topics')} studentId={studentId} priorities={topics} />
      <PrioritySection title={t('priorities.subjects')} studentId={studentId} priorities={subjects} />
      {subjects.length > 0 && (
        <AppText variant="caption" align="center">
          {t('priorities.subjectsNote')}
        </AppText>
      )}
    </>
  );
}

export function PrioritiesScreen({ route }: ScreenProps<'Priorities'>): ReactNode {
  const { t } = useTranslation('program');
  const { studentId } = route.params;
  const prioritiesQuery = usePriorities(studentId);
  return (
    <Screen header={<StackHeader title={t('priorities.title')} />}>
      <QueryView query={prioritiesQuery} skeleton={['summary', 'rows']}>
        {({ items }) => (
          <ScreenScroll>
            <PrioritiesContent studentId={studentId} priorities={items} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
