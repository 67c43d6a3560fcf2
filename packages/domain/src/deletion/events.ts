export const deletionHistoryActions = {} as const;
export const deletionNoticeKinds = {} as const;
