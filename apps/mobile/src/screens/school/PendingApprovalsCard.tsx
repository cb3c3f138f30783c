import type { SchoolAdminSummary } from '@netrota/core/api/school';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { joinDetails } from '../../utils/joinDetails';

export function PendingApprovalsCard({ summary }: { summary: SchoolAdminSummary }): ReactNode {
  const { t } = useTranslation('school');
  const navigation = useNavigation();
  const { pendingBatchCount, pendingAbsentCount, missingLessonCount } = summary;
  const caption = joinDetails(
    t('approvals.pendingCaption', { count: pendingBatchCount }),
    pendingAbsentCount > 0 && t('approvals.absentCount', { count: pendingAbsentCount }),
  );
  return (
    <>
      {pendingBatchCount > 0 && (
        <Card variant="summary">
          <Row gap="sm">
            <Column isFlexible>
              <AppText variant="display" color="onInverse">
                {pendingBatchCount}
              </AppText>
              <AppText variant="caption" color="onInverseMuted">
                {caption}
              </AppText>
            </Column>
            <Button
              variant="accent"
              isCompact
              label={t('approvals.review')}
              onPress={() => navigation.navigate('Approvals', { segment: 'submitted' })}
            />
          </Row>
        </Card>
      )}
      {missingLessonCount > 0 && (
        <Notice
          tone="warning"
          text={t('approvals.missingToday', { count: missingLessonCount })}
          onPress={() => navigation.navigate('Approvals', { segment: 'missing' })}
        />
      )}
    </>
  );
}
