import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyProblem } from '@netrota/core/domain/answerKeyValidation';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../hooks/useFormatter';

export function KeyProblemNotice({ problem }: { problem: KeyProblem }): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { formatSubject } = useFormatter();
  const { code, subjectId, questionNumber, questionCount, expectedCount } = problem;
  const text = t(`problems.${code}`, { questionNumber, questionCount, expectedCount });
  return <Notice tone="error" text={`${formatSubject(subjectId)}: ${text}`} />;
}
