import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';

interface QuestionCardProps {
  questionIndex: number;
  stem: string;
  /** Shown beside the question's number. */
  trailing?: ReactNode;
  /** The options. */
  children: ReactNode;
}

export function QuestionCard({ questionIndex, stem, trailing, children }: QuestionCardProps): ReactNode {
  const { t } = useTranslation('quizzes');
  return (
    <Card gap="md">
      <Row gap="sm">
        <AppText role="heading" variant="rowTitle" isFlexible>
          {t('questionNumber', { number: questionIndex + 1 })}
        </AppText>
        {trailing}
      </Row>
      <AppText variant="system">{stem}</AppText>
      <Column gap="sm">{children}</Column>
    </Card>
  );
}
