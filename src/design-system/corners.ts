export const corners = { badge: 8, card: 12, sheet: 16 } as const;
