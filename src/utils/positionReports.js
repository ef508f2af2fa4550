import { calculateDistanceMeters } from './distance';

const REPORT_INTERVAL_MS = 15_000;
const REPORT_DISTANCE_METERS = 50;
// Fixes arrive about 5 s apart. Without a tolerance, one at 14.9 s would delay the report to 20 s.
const INTERVAL_TOLERANCE_MS = 1_000;

/**
 * Applies "every 15 s or 50 m".
 *
 * @param {{ position: object, timeMs: number } | null} lastReport
 * @param {{ position: object, timeMs: number }} nextReport
 */
export function isReportDue(lastReport, nextReport) {
  if (!lastReport) return true;
  // The difference is negative after the phone's clock is set back.
  const elapsedMs = Math.abs(nextReport.timeMs - lastReport.timeMs);
  return (
    elapsedMs >= REPORT_INTERVAL_MS - INTERVAL_TOLERANCE_MS ||
    calculateDistanceMeters(lastReport.position, nextReport.position) >= REPORT_DISTANCE_METERS
  );
}
