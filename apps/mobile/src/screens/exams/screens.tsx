import type { Exam } from '@netrota/core/api/exams';
import { Stack } from '../../navigation/routes';
import { ResultEntryScreen } from './entry/ResultEntryScreen';
import { ExamFormScreen } from './form/ExamFormScreen';
import { ExamOverviewScreen } from './overview/ExamOverviewScreen';
import { PublishedExamsScreen } from './PublishedExamsScreen';

export type ExamsParamList = {
  ExamForm: { exam?: Exam; isForImport?: boolean };
  ExamOverview: { examId: string };
  PublishedExams: undefined;
  ResultEntry: { exam: Exam; studentId?: string };
};

export const examsScreens = (
  <Stack.Group>
    <Stack.Screen name="ExamForm" component={ExamFormScreen} />
    <Stack.Screen name="ExamOverview" component={ExamOverviewScreen} />
    <Stack.Screen name="PublishedExams" component={PublishedExamsScreen} />
    <Stack.Screen name="ResultEntry" component={ResultEntryScreen} />
  </Stack.Group>
);
