export interface DeviceSettings {
  timeZone: string;
  uses24HourClock: boolean;
  /** True for "12 January", false for "January 12". */
  isDayBeforeMonth: boolean;
  deviceName: string | null;
}
