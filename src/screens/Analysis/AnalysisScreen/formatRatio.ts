/** Formats `ratio`, from 0 to 1. Only 0 reads `0%`, and only 1 reads `100%`. */
export function formatRatio(ratio: number): string {
  if (ratio > 0 && ratio < 0.01) {
    return '<1%';
  }
  return `${Math.min(Math.round(ratio * 100), ratio < 1 ? 99 : 100)}%`;
}
