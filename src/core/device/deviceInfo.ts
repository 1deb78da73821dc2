export interface DeviceInfo {
  /** The user-visible name, such as "Pixel Watch 3". */
  name: string;
  appVersion: string;
  androidApiLevel: number;
  /** BCP 47 tags, in the user's order of preference. */
  languageTags: readonly string[];
  uses24HourClock: boolean;
}
