import { clampNumber } from '../../domain/input/numberInput';

/** Returns the accessibility props of a progress indicator; `progress` is a ratio from 0 to 1. */
export function getProgressAccessibilityProps(label: string, progress: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // Only a full ratio reads 100.
    'aria-valuenow': clampNumber(Math.round(progress * 100), 0, progress < 1 ? 99 : 100),
  } as const;
}
