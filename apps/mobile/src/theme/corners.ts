export const corners = { control: 12, card: 18, round: 999 } as const;
