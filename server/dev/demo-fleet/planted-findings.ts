import type {GeneratedLog} from './generate-log.ts';
import {roundToDecimals} from '../../../core/common/numbers.ts';
import type {NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';

/** Returns the first report from `date` on that lies in the middle of a week at sea. */
function getMidOceanReport(reports: NoonReportRecord[], date: string): NoonReportRecord {
  const report = reports.find(
    ({reportTime}, index) =>
      reportTime >= date &&
      reports.slice(index - 3, index + 4).every(({hoursSteamed}) => hoursSteamed === 24),
  );
  if (!report) {
    throw new RangeError(`reports has no week at sea after ${date}`);
  }
  return report;
}

/** Edits the reports of `year` in place with the mistakes that crews make. */
export function plantFindings({reports}: GeneratedLog, year: number): void {
  // Two missing days give a gap, and an imbalance of each fuel that was burnt in them.
  reports.splice(reports.indexOf(getMidOceanReport(reports, `${year}-03-13`)), 2);

  getMidOceanReport(reports, `${year}-06-02`).hoursSteamed = 26;

  for (const consumption of getMidOceanReport(reports, `${year}-10-09`).fuelConsumptions) {
    if (consumption.consumer === 'main_engine') {
      consumption.tonnes = roundToDecimals(consumption.tonnes - 5, 2);
    }
  }

  const bunkeringReport = reports.find(
    report => report.reportTime >= `${year}-07` && report.bunkerings.length > 0,
  );
  if (bunkeringReport) {
    bunkeringReport.photoIds = [];
  }
}
