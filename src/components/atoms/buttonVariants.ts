import type { ColorRole } from '../../theme';

export type ButtonVariant = 'primary' | 'soft' | 'secondary' | 'danger' | 'plain' | 'link';

export const BUTTON_VARIANTS: Record<
  ButtonVariant,
  { background?: ColorRole; foreground: ColorRole }
> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  soft: { background: 'accentSoft', foreground: 'onAccent' },
  secondary: { background: 'muted', foreground: 'text' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  plain: { foreground: 'text' },
  link: { foreground: 'accentText' },
};
