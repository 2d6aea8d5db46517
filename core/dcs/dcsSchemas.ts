import {z} from 'zod';

import {timeSchema} from '../common/fieldSchemas.ts';
import {
  consumerSchema,
  noonReportRecordSchema,
  reportStatusSchema,
} from '../noonReport/noonReportSchemas.ts';

const fuelUse = {tonnes: z.number(), notUnderWayTonnes: z.number()};

const consumerUseSchema = z
  .object({consumer: consumerSchema, ...fuelUse})
  .meta({id: 'DcsConsumer'});

const dcsFuelSchema = z
  .object({
    fuelType: z.string(),
    name: z.string(),
    ...fuelUse,
    co2Factor: z.number(),
    ch4Factor: z.number(),
    n2oFactor: z.number(),
    factorVersion: z.int(),
    co2Tonnes: z.number(),
    consumers: z.array(consumerUseSchema),
  })
  .meta({id: 'DcsFuel'});

const dcsMonthSchema = z
  .object({
    month: z.int(),
    reportCount: z.int(),
    distanceNm: z.number(),
    hoursUnderWay: z.number(),
    fuelTonnes: z.number(),
    co2Tonnes: z.number(),
    fuels: z.array(z.object({fuelType: z.string(), tonnes: z.number()})),
  })
  .meta({id: 'DcsMonth'});

/** The consumption check from the year's first ROB reading of a fuel to its last. */
const fuelBalanceSchema = z
  .object({
    fuelType: z.string(),
    openingTime: timeSchema,
    closingTime: timeSchema,
    openingTonnes: z.number(),
    bunkeredTonnes: z.number(),
    closingTonnes: z.number(),
    expectedTonnes: z.number(),
    reportedTonnes: z.number(),
    differenceTonnes: z.number(),
    isBalanced: z.boolean(),
  })
  .meta({id: 'FuelBalance'});

/**
 * A report whose period crosses New Year. It is held whole, because next year's first report stays
 * editable after this year is locked, and the locked year's log must still add up.
 */
const yearEndSplitSchema = z
  .object({report: noonReportRecordSchema, periodStartTime: timeSchema, yearFraction: z.number()})
  .meta({id: 'YearEndSplit'});

export const dcsResultSchema = z
  .object({
    isInScope: z.boolean(),
    dueDate: z.iso.date(),
    co2Tonnes: z.number(),
    fuelTonnes: z.number(),
    distanceNm: z.number(),
    distanceUnderWayNm: z.number(),
    distanceNotUnderWayNm: z.number(),
    hoursUnderWay: z.number(),
    ladenDistanceNm: z.number(),
    transportWorkTonneNm: z.number(),
    shorePowerKwh: z.number(),
    reportCount: z.int(),
    reportedDayCount: z.int(),
    /** The year's days so far, today included. */
    elapsedDayCount: z.int(),
    /** Whether a report's period reaches the end of 31 December. */
    isYearEndCovered: z.boolean(),
    /** One entry for each day of the year; null for a day that is not reported. */
    dayStatuses: z.array(reportStatusSchema.nullable()),
    fuels: z.array(dcsFuelSchema),
    consumers: z.array(consumerUseSchema),
    months: z.array(dcsMonthSchema),
    fuelBalances: z.array(fuelBalanceSchema),
    yearEndSplits: z.array(yearEndSplitSchema),
  })
  .meta({id: 'DcsResult'});

export type DcsConsumer = z.infer<typeof consumerUseSchema>;
export type DcsFuel = z.infer<typeof dcsFuelSchema>;
export type FuelBalance = z.infer<typeof fuelBalanceSchema>;
export type YearEndSplit = z.infer<typeof yearEndSplitSchema>;
export type DcsResult = z.infer<typeof dcsResultSchema>;
