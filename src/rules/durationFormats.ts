function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "4:28" under an hour and "1:30:00" from an hour, rounded to the second. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor((totalSec % 3600) / 60);
  const seconds = padToTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
