/** Compares code units. On Hermes, `localeCompare` calls into the platform's collator. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Orders oldest first. */
export function compareByDate(first: { date: string }, second: { date: string }): number {
  return compareStrings(first.date, second.date);
}
