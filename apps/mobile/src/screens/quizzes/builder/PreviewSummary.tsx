import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuizTime } from '@netrota/core/domain/quizzes';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import type { QuizForm } from './quizForm';

export function PreviewSummary({ form }: { form: QuizForm }): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const formatter = useFormatter();
  const { questions, assigneeIds, opensAt, dueAt } = form.getValues();
  const times = [
    { label: t('builder.opensAt'), text: opensAt ? formatQuizTime(opensAt, formatter) : t('builder.now') },
    { label: t('builder.dueAt'), text: formatQuizTime(dueAt, formatter) },
  ];
  return (
    <Card variant="summary" gap="md">
      <AppText variant="title" color="onInverse">
        {joinDetails(
          t('common:questionCount', { count: questions.length }),
          t('studentCount', { count: assigneeIds.length }),
        )}
      </AppText>
      <Row gap="md" align="flex-start">
        {times.map(({ label, text }) => (
          <Column key={label} isFlexible>
            <AppText variant="caption" color="onInverseMuted">
              {label}
            </AppText>
            <AppText variant="heading" color="highlight">
              {text}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
