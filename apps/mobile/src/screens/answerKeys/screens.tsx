import type { Exam } from '@netrota/core/api/exams';
import type { KeySection } from '@netrota/core/domain/answerKey';
import type { OpticalLayout } from '@netrota/core/domain/opticalLayout';
import { Stack } from '../../navigation/routes';
import { QuestionAnalysisScreen } from './analysis/QuestionAnalysisScreen';
import { AnswerKeyScreen } from './editor/AnswerKeyScreen';
import { AnswerKeyImportScreen } from './keyImport/AnswerKeyImportScreen';
import { OpticalLayoutScreen } from './optical/OpticalLayoutScreen';

export type AnswerKeysParamList = {
  AnswerKey: { examId: string };
  AnswerKeyImport: { exam: Exam };
  OpticalLayout: {
    exam: Exam;
    answerKey: KeySection[];
    sampleLines: string[];
    layoutId: string;
    /** Omitted for a new layout. */
    layout?: OpticalLayout;
  };
  QuestionAnalysis: { exam: Exam };
};

export const answerKeysScreens = (
  <Stack.Group>
    <Stack.Screen name="AnswerKey" component={AnswerKeyScreen} />
    <Stack.Screen name="AnswerKeyImport" component={AnswerKeyImportScreen} />
    <Stack.Screen name="OpticalLayout" component={OpticalLayoutScreen} />
    <Stack.Screen name="QuestionAnalysis" component={QuestionAnalysisScreen} />
  </Stack.Group>
);
