export type SchoolTabParamList = {
  School: { segment?: 'absences' | 'topics' | 'homework' } | undefined;
  Schedule: undefined;
  Approvals: undefined;
};

export type SchoolParamList = {
  Lesson: { slotId: string; date: string };
};

export const schoolScreens = null;
