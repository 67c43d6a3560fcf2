export const followUpHistoryActions = {} as const;
export const followUpNoticeKinds = {} as const;
