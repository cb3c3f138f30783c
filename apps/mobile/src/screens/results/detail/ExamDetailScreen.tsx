import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findBySubject } from '@netrota/core/domain/answerKey';
import { CardList } from '../../../components/Card';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { QueryView } from '../../../components/states/QueryView';
import { useStudentAnswers } from '../../../hooks/queries/useAnswerKeys';
import { useResult } from '../../../hooks/queries/useResults';
import type { ScreenProps } from '../../../navigation/routes';
import { ResultShareButton } from '../../reports/ResultShareButton';
import { ResultSummaryCard } from './ResultSummaryCard';
import { SubjectResultSection } from './SubjectResultSection';

export function ExamDetailScreen({ route, navigation }: ScreenProps<'ExamDetail'>): ReactNode {
  const { t } = useTranslation(['results', 'answerKeys']);
  const { studentId, examId, studentName } = route.params;
  const resultQuery = useResult(studentId, examId);
  const answersQuery = useStudentAnswers(studentId, examId);
  const answeredSections = answersQuery.data?.sections ?? [];
  const header = (
    <StackHeader
      title={resultQuery.data?.title ?? t('detail.title')}
      subtitle={studentName}
      action={
        resultQuery.data && (
          <ResultShareButton studentId={studentId} studentName={studentName} result={resultQuery.data} />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={resultQuery} skeleton={['summary', 'rows']}>
        {(result) => (
          <ScreenScroll>
            <ResultSummaryCard result={result} />
            {result.isPartial && <Notice tone="warning" text={t('detail.partialNotice')} />}
            <CardList>
              {result.subjects.map((subject) => (
                <SubjectResultSection
                  key={subject.subjectId}
                  subject={subject}
                  topics={result.topics.filter((topic) => topic.subjectId === subject.subjectId)}
                  answeredSection={findBySubject(answeredSections, subject.subjectId)}
                  onTopicPress={(topic) => navigation.navigate('TopicHistory', { studentId, topic })}
                />
              ))}
            </CardList>
            {answersQuery.isLoadingError && (
              <Notice
                tone="warning"
                text={t('answerKeys:answers.loadFailed')}
                onPress={() => void answersQuery.refetch()}
              />
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
