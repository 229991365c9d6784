export interface DeviceLocale {
  /** Returns the element of `languages` that the device prefers most, if it lists any of them. */
  findBestLanguage<Language extends string>(languages: readonly Language[]): Language | undefined;
  /** Returns the code of the device's region, such as `GB`. */
  getRegion(): string;
  uses24HourClock(): boolean;
}
