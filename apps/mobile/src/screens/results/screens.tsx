import type { Topic } from '@netrota/core/api/topics';
import { Stack } from '../../navigation/routes';
import { CompareScreen } from './compare/CompareScreen';
import { ExamDetailScreen } from './detail/ExamDetailScreen';
import type { ExamsSegment } from './StudentExams';
import { StudentExamsScreen } from './StudentExamsScreen';
import { TopicHistoryScreen } from './TopicHistoryScreen';

export type ResultsTabParamList = {
  Exams: { segment?: ExamsSegment } | undefined;
};

export type ResultsParamList = {
  StudentExams: { studentId: string; studentName: string; segment: ExamsSegment };
  ExamDetail: { studentId: string; examId: string; studentName?: string };
  CompareExams: { studentId: string; examIds: string[] };
  TopicHistory: { studentId: string; topic: Topic };
};

export const resultsScreens = (
  <Stack.Group>
    <Stack.Screen name="StudentExams" component={StudentExamsScreen} />
    <Stack.Screen name="ExamDetail" component={ExamDetailScreen} />
    <Stack.Screen name="CompareExams" component={CompareScreen} />
    <Stack.Screen name="TopicHistory" component={TopicHistoryScreen} />
  </Stack.Group>
);
