export type ReportCardsParamList = {
  ReportCards: { studentId: string; studentName?: string };
};

export const reportCardsScreens = null;
