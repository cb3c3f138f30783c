export type AnalyticsTabParamList = {
  Classes: undefined;
};

export type AnalyticsParamList = {
  ClassAnalytics: { classId: string };
  StudentOverview: { studentId: string; studentName: string };
};

export const analyticsScreens = null;
