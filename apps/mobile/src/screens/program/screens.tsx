export type ProgramTabParamList = {
  Program: { weekStart?: string } | undefined;
};

export type ProgramParamList = {
  StudentProgram: { studentId: string; studentName: string };
  ProgramEditor: { studentId: string; studentName: string; weekStart: string };
  Priorities: { studentId: string };
  SubjectHistory: { studentId: string; subjectId: string };
};

export const programScreens = null;
