export const answerKeyErrorStatuses = {} as const;
