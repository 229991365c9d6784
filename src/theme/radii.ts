export const radii = { sm: 8, md: 12, card: 16, sheet: 24, pill: 999 } as const;
