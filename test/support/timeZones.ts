declare function setProcessTimeZone(timeZone: string): void;

/** Each zone's offset from UTC in minutes, in January. */
export const JANUARY_UTC_OFFSETS = {
  // Both sides of the date line, north and south of the equator.
  'Pacific/Kiritimati': 840,
  'Pacific/Auckland': 780,
  'Pacific/Honolulu': -600,
  'Pacific/Pago_Pago': -660,
  // Offsets that are not whole hours. Lord Howe also changes its clocks by half an hour.
  'Asia/Kolkata': 330,
  'Asia/Kathmandu': 345,
  'America/St_Johns': -210,
  'Australia/Lord_Howe': 660,
  // Clocks that change at midnight.
  'America/Santiago': -180,
  'America/Havana': -300,
  // Clocks that change in the early morning.
  'Europe/London': 0,
  'America/Los_Angeles': -480,
};

export type TimeZone = keyof typeof JANUARY_UTC_OFFSETS;

export const TIME_ZONES = Object.keys(JANUARY_UTC_OFFSETS) as TimeZone[];

/** Sets the process's time zone until the current test ends. Requires `TimeZoneEnvironment`. */
export function setTimeZone(timeZone: TimeZone): void {
  setProcessTimeZone(timeZone);
}
