/** Writes a handled failure to the device's log. `details` must not contain a student's text. */
export function logWarning(message: string, ...details: unknown[]): void {
  console.warn(message, ...details);
}
