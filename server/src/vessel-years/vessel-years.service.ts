import {Injectable} from '@nestjs/common';

import {PeriodLocksRepository} from './period-locks.repository.ts';
import {ReportLogRepository} from './report-log.repository.ts';
import {VesselActivityRepository} from './vessel-activity.repository.ts';
import {type VesselRow, VesselYearsRepository, type YearRange} from './vessel-years.repository.ts';
import {VoyageLogRepository} from './voyage-log.repository.ts';
import {MAX_YEAR} from '../../../core/common/fieldSchemas.ts';
import {addHours, getUtcYear, getYearStartTime} from '../../../core/common/time.ts';
import {hasChangedSinceLock} from '../../../core/compliance/lockComparison.ts';
import {MAX_REPORT_INTERVAL_HOURS} from '../../../core/noonReport/reportPeriod.ts';
import {
  aggregateVesselYear,
  type VesselYearTotals,
} from '../../../core/totals/aggregateVesselYear.ts';
import type {VesselLog} from '../../../core/totals/logEntries.ts';
import {sortVoyages} from '../../../core/voyage/voyageRules.ts';
import type {VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import {createPeriodLockedError} from '../common/api-error.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';

/** A vessel whose row the current transaction has locked. */
export interface WritableVessel extends VesselRow {
  lockedYears: number[];
}

/** Returns the locked years that contain one of `times`. */
export function filterLockedYears(
  vessel: WritableVessel,
  times: (string | null | undefined)[],
): number[] {
  return vessel.lockedYears.filter(year => times.some(time => time && getUtcYear(time) === year));
}

export function assertReportsUnlocked(
  vessel: WritableVessel,
  reports: {reportTime: string}[],
): void {
  const reportTimes = reports.map(report => report.reportTime);
  const lockedYears = filterLockedYears(vessel, reportTimes);
  if (lockedYears.length > 0) {
    throw createPeriodLockedError(lockedYears);
  }
}

/** Keeps the stored totals and the vessel's activity equal to the log. */
@Injectable()
export class VesselYearsService {
  constructor(
    private readonly activity: VesselActivityRepository,
    private readonly database: DatabaseService,
    private readonly locks: PeriodLocksRepository,
    private readonly reportLog: ReportLogRepository,
    private readonly repository: VesselYearsRepository,
    private readonly voyageLog: VoyageLogRepository,
  ) {}

  /** Waits for the vessel's other writers, and holds off new ones until the transaction ends. */
  async beginVesselWrite(transaction: Transaction, vesselId: string): Promise<WritableVessel> {
    const vessel = await this.repository.getVesselForUpdate(transaction, vesselId);
    // A separate statement, so that it sees a period lock that was committed during the wait.
    const lockedYears = await this.locks.listLockedYears(transaction, vesselId);
    return {...vessel, lockedYears};
  }

  async loadYearLog(transaction: Transaction, vesselId: string, year: number): Promise<VesselLog> {
    const log = await this.loadYearLogWithoutRemarks(transaction, vesselId, year);
    await this.reportLog.attachRemarks(transaction, log.reports);
    return log;
  }

  /** Returns the stored totals of every year in which a report of `voyages` can count. */
  async listTotalsOfVoyages(
    transaction: Transaction,
    voyages: readonly VoyageRecord[],
  ): Promise<VesselYearTotals[]> {
    const sortedVoyages = sortVoyages(voyages);
    const [first, last] = [sortedVoyages[0], sortedVoyages.at(-1)];
    if (!first || !last) {
      return [];
    }
    const {vesselId} = first;
    const endTime = await this.voyageLog.findNextDepartureTime(
      transaction,
      vesselId,
      last.departureTime,
    );
    const range: YearRange = {
      firstYear: getUtcYear(addHours(first.departureTime, -MAX_REPORT_INTERVAL_HOURS)),
      lastYear: endTime ? getUtcYear(endTime) : MAX_YEAR,
    };
    return this.repository.listTotals(transaction, vesselId, range);
  }

  /** `reportTimes` are the written report's times before and after the write. */
  async recalculateAfterReportWrite(
    transaction: Transaction,
    vessel: WritableVessel,
    reportTimes: string[],
  ): Promise<VesselYearTotals[]> {
    const affectedTimes: string[] = [];
    for (const time of new Set(reportTimes)) {
      // The next report is checked against this one, however much later it is.
      const nextTime = await this.reportLog.findNextReportTime(transaction, vessel.id, time);
      affectedTimes.push(
        addHours(time, -MAX_REPORT_INTERVAL_HOURS),
        addHours(time, MAX_REPORT_INTERVAL_HOURS),
        nextTime ?? time,
      );
    }
    return this.recalculateYears(transaction, vessel, affectedTimes.map(getUtcYear));
  }

  /** `affectedVoyages` are the written voyage and those whose ETS scope can depend on it. */
  async recalculateAfterVoyageWrite(
    transaction: Transaction,
    vessel: WritableVessel,
    affectedVoyages: readonly VoyageRecord[],
  ): Promise<void> {
    const storedTotals = await this.listTotalsOfVoyages(transaction, affectedVoyages);
    const years = storedTotals.map(totals => totals.summary.year);
    await this.recalculateYears(transaction, vessel, years);
  }

  async recalculateYears(
    transaction: Transaction,
    vessel: WritableVessel,
    years: number[],
  ): Promise<VesselYearTotals[]> {
    const totalsOfYears = [];
    for (const year of new Set(years)) {
      const log = await this.loadYearLogWithoutRemarks(transaction, vessel.id, year);
      const totals = aggregateVesselYear(log, year);
      // The totals hold a split report whole.
      const splitReports = totals.yearEndSplits.map(split => split.report);
      await this.reportLog.attachRemarks(transaction, splitReports);
      await this.repository.saveTotals(transaction, vessel, totals);
      const lock =
        vessel.lockedYears.includes(year) &&
        (await this.locks.findLock(transaction, vessel.id, year));
      if (lock) {
        const hasChanged = hasChangedSinceLock(lock.snapshot, totals);
        await this.locks.setHasChangedSinceLock(transaction, vessel.id, year, hasChanged);
      }
      totalsOfYears.push(totals);
    }
    await this.activity.refreshActivity(transaction, vessel);
    return totalsOfYears;
  }

  /** Recalculates the totals that another format version stored, and returns their number. */
  async rebuildOutdatedTotals(): Promise<number> {
    const outdatedYears = await this.repository.listOutdatedYears();
    for (const {companyId, vesselId, year} of outdatedYears) {
      await this.database.runTenantTransaction(companyId, async transaction => {
        const vessel = await this.beginVesselWrite(transaction, vesselId);
        await this.recalculateYears(transaction, vessel, [year]);
      });
    }
    return outdatedYears.length;
  }

  private async loadYearLogWithoutRemarks(
    transaction: Transaction,
    vesselId: string,
    year: number,
  ): Promise<VesselLog> {
    const startTime = addHours(getYearStartTime(year), -MAX_REPORT_INTERVAL_HOURS);
    const endTime = addHours(getYearStartTime(year + 1), MAX_REPORT_INTERVAL_HOURS);
    return {
      reports: await this.reportLog.listReportsWithoutRemarks(
        transaction,
        vesselId,
        startTime,
        endTime,
      ),
      voyages: await this.voyageLog.listVoyagesWithContext(
        transaction,
        vesselId,
        startTime,
        endTime,
      ),
    };
  }
}
