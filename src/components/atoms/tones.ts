import type { ColorRole } from '../../theme';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { background: ColorRole; foreground: ColorRole }> = {
  neutral: { background: 'muted', foreground: 'textSecondary' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
};
