export const messageNoticeKinds = {} as const;
