export const peopleErrorStatuses = {} as const;
