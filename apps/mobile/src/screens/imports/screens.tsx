export type ImportsParamList = {
  ResultImport: { examId?: string };
  RosterImport: undefined;
  ReportCardImport: undefined;
};

export const importsScreens = null;
