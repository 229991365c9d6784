export const shadows = {
  raised: '0 6px 16px #0D112B1A',
  floating: '0 4px 12px #0D112B40',
  accentGlow: '0 8px 24px #94C23C38',
} as const;
