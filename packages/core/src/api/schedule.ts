export const scheduleErrorStatuses = {} as const;
