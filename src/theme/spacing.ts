export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingToken = keyof typeof spacing;

export const MIN_TOUCH_SIZE = 44;
