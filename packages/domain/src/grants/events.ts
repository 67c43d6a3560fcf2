export const grantHistoryActions = {} as const;
export const grantHistoryFields = {} as const;
