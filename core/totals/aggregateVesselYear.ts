import {calculateFuelBalances} from './annualFuelBalance.ts';
import {aggregateEtsLegs, type EtsLegTotals} from './etsLegs.ts';
import {sumByFuelType, sumByFuelTypeAndConsumer} from './fuelSums.ts';
import {listYearEntries, type LogEntry, type VesselLog} from './logEntries.ts';
import {listDayStatuses} from './reportedDays.ts';
import {flatMap, groupBy} from '../common/collections.ts';
import {sumBy} from '../common/numbers.ts';
import type {FuelBalance, YearEndSplit} from '../dcs/dcsSchemas.ts';
import type {Finding} from '../noonReport/findingSchemas.ts';
import {collectReportFindings} from '../noonReport/findings.ts';
import type {
  FuelConsumption,
  FuelQuantity,
  NoonReportRecord,
  ReportStatus,
} from '../noonReport/noonReportSchemas.ts';

/** Increment when the output of `aggregateVesselYear` changes, so that stored totals are rebuilt. */
export const TOTALS_FORMAT_VERSION = 1;

/** The part of the totals that gives CO₂, taxable tonnes and the CII rating. */
export interface YearSummary {
  year: number;
  /** Reports that are dated in the year or are split into it. */
  reportCount: number;
  findingCount: number;
  distanceNm: number;
  fuels: FuelQuantity[];
  /** Fuel multiplied by the ETS scope factor of the voyage or port stay that used it. */
  etsScopeFuels: FuelQuantity[];
}

export interface MonthTotals {
  month: number;
  reportCount: number;
  distanceNm: number;
  hoursUnderWay: number;
  fuels: FuelQuantity[];
}

/** Tonnes, miles and hours of one vessel and year. No factor or vessel particular enters them. */
export interface VesselYearTotals {
  summary: YearSummary;
  distanceUnderWayNm: number;
  distanceNotUnderWayNm: number;
  hoursUnderWay: number;
  ladenDistanceNm: number;
  transportWorkTonneNm: number;
  shorePowerKwh: number;
  fuelConsumptions: FuelConsumption[];
  notUnderWayFuelConsumptions: FuelConsumption[];
  months: MonthTotals[];
  dayStatuses: (ReportStatus | null)[];
  fuelBalances: FuelBalance[];
  yearEndSplits: YearEndSplit[];
  etsLegs: EtsLegTotals[];
  findings: Finding[];
}

function isUnderWay(entry: LogEntry): boolean {
  return entry.report.status === 'at_sea';
}

function sumYearShares(
  entries: readonly LogEntry[],
  getValue: (report: NoonReportRecord) => number,
): number {
  return sumBy(entries, entry => getValue(entry.report) * entry.yearFraction);
}

function sumDistanceNm(entries: readonly LogEntry[]): number {
  return sumYearShares(entries, report => report.distanceNm);
}

function sumHoursUnderWay(entries: readonly LogEntry[]): number {
  return sumYearShares(entries.filter(isUnderWay), report => report.hoursSteamed);
}

function listConsumptions(entries: readonly LogEntry[]): FuelConsumption[] {
  return flatMap(entries, entry => entry.fuelConsumptions);
}

function aggregateMonths(entries: readonly LogEntry[]): MonthTotals[] {
  const entriesByMonth = groupBy(entries, entry => entry.month);
  return Array.from({length: 12}, (_, monthIndex) => {
    const monthEntries = entriesByMonth.get(monthIndex + 1) ?? [];
    return {
      month: monthIndex + 1,
      reportCount: monthEntries.length,
      distanceNm: sumDistanceNm(monthEntries),
      hoursUnderWay: sumHoursUnderWay(monthEntries),
      fuels: sumByFuelType(listConsumptions(monthEntries)),
    };
  });
}

function listYearEndSplits(entries: readonly LogEntry[]): YearEndSplit[] {
  return entries.flatMap(({report, period, yearFraction, isDatedInYear}) =>
    period.startTime && (yearFraction < 1 || !isDatedInYear)
      ? {report, periodStartTime: period.startTime, yearFraction}
      : [],
  );
}

function sumEtsScopeFuels(legs: readonly EtsLegTotals[]): FuelQuantity[] {
  return sumByFuelType(
    legs.flatMap(({fuelConsumptions, scopeFactor}) =>
      fuelConsumptions.map(({fuelType, tonnes}) => ({fuelType, tonnes: tonnes * scopeFactor})),
    ),
  );
}

export function aggregateVesselYear(log: VesselLog, year: number): VesselYearTotals {
  const entries = listYearEntries(log, year);
  const datedEntries = entries.filter(entry => entry.isDatedInYear);
  const notUnderWayEntries = entries.filter(entry => !isUnderWay(entry));
  const fuelConsumptions = sumByFuelTypeAndConsumer(listConsumptions(entries));
  const etsLegs = aggregateEtsLegs(entries, log.voyages, year);
  const findings = flatMap(datedEntries, collectReportFindings);

  return {
    summary: {
      year,
      reportCount: entries.length,
      findingCount: findings.length,
      distanceNm: sumDistanceNm(entries),
      fuels: sumByFuelType(fuelConsumptions),
      etsScopeFuels: sumEtsScopeFuels(etsLegs),
    },
    distanceUnderWayNm: sumDistanceNm(entries.filter(isUnderWay)),
    distanceNotUnderWayNm: sumDistanceNm(notUnderWayEntries),
    hoursUnderWay: sumHoursUnderWay(entries),
    ladenDistanceNm: sumDistanceNm(entries.filter(entry => entry.report.cargoTonnes > 0)),
    transportWorkTonneNm: sumYearShares(entries, report => report.cargoTonnes * report.distanceNm),
    shorePowerKwh: sumYearShares(entries, report => report.shorePowerKwh ?? 0),
    fuelConsumptions,
    notUnderWayFuelConsumptions: sumByFuelTypeAndConsumer(listConsumptions(notUnderWayEntries)),
    months: aggregateMonths(entries),
    dayStatuses: listDayStatuses(entries, year),
    fuelBalances: calculateFuelBalances(datedEntries.map(entry => entry.report)),
    yearEndSplits: listYearEndSplits(entries),
    etsLegs,
    findings,
  };
}

export function createEmptyTotals(year: number): VesselYearTotals {
  return aggregateVesselYear({reports: [], voyages: []}, year);
}
