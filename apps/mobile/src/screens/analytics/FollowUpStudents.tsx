import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnalyticsSummary } from '@netrota/core/api/analytics';
import { CardList } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { FollowUpRow } from './followUp/FollowUpRow';

export function FollowUpStudents({ summary }: { summary: AnalyticsSummary }): ReactNode {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  if (summary.followUpCount === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('followUp.title')}
        action={{
          label: t('followUp.showAll', { count: summary.followUpCount }),
          onPress: () => navigation.navigate('FollowUps'),
        }}
      />
      <CardList>
        {summary.followUps.map((followUp) => (
          <FollowUpRow key={followUp.studentId} followUp={followUp} />
        ))}
      </CardList>
    </>
  );
}
