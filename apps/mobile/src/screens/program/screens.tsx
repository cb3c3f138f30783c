import { Stack } from '../../navigation/routes';
import { ProgramEditorScreen } from './editor/ProgramEditorScreen';
import { PrioritiesScreen } from './priorities/PrioritiesScreen';
import { SubjectHistoryScreen } from './priorities/SubjectHistoryScreen';
import { StudentProgramScreen } from './StudentProgramScreen';

export type ProgramTabParamList = {
  Program: { weekStart?: string } | undefined;
};

export type ProgramParamList = {
  StudentProgram: { studentId: string; studentName: string; weekStart?: string };
  ProgramEditor: { studentId: string; studentName: string; weekStart: string };
  Priorities: { studentId: string };
  SubjectHistory: { studentId: string; subjectId: string };
};

export const programScreens = (
  <Stack.Group>
    <Stack.Screen name="StudentProgram" component={StudentProgramScreen} />
    <Stack.Screen name="ProgramEditor" component={ProgramEditorScreen} />
    <Stack.Screen name="Priorities" component={PrioritiesScreen} />
    <Stack.Screen name="SubjectHistory" component={SubjectHistoryScreen} />
  </Stack.Group>
);
