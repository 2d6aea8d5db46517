import {createFuelNameLookup} from './vesselYearNames';
import {groupBy, removeDuplicates} from '../../../../core/common/collections';
import {calculateCo2Tonnes} from '../../../../core/factors/co2';
import {compareFuelTypes} from '../../../../core/factors/defaultFactors';
import {CONSUMERS, type FuelQuantity} from '../../../../core/noonReport/noonReportSchemas';
import type {FuelNameLookup} from '../../../api/cachedQueries';
import type {
  ComplianceLog,
  ComplianceLogEntry,
  DcsResult,
  VoyageRecord,
} from '../../../api/generated';
import {getCountryName} from '../../../utils/countries';
import {CONSUMER_LABELS, ETS_EXEMPTION_LABELS, REPORT_STATUS_LABELS} from '../../../utils/labels';
import {describeFinding} from '../../noonReports/findingTexts';
import {listReportFuelTypes} from '../../noonReports/reportFuelTypes';
import {formatLockStatus} from '../../resultTexts/lockTexts';
import {encodeCsv} from '../formats/csv';
import {buildDateCell, type Cell} from '../formats/exportDocument';

interface LogRow extends ComplianceLogEntry {
  /** Missing when the voyage of a locked year's split report was deleted after the lock. */
  voyage: VoyageRecord | undefined;
}

type LogColumn = [header: string, getValue: (row: LogRow) => Cell | number | undefined];

function formatFlag(flag: boolean | undefined): string | undefined {
  if (flag === undefined) {
    return undefined;
  }
  return flag ? 'Yes' : 'No';
}

function listPortColumns(label: string, end: 'departure' | 'arrival'): LogColumn[] {
  return [
    [`${label} port`, ({voyage}) => voyage?.[`${end}Port`]?.name],
    [
      `${label} country`,
      ({voyage}) => {
        const port = voyage?.[`${end}Port`];
        return port && getCountryName(port.countryCode);
      },
    ],
    [`${label} in EU/EEA`, ({voyage}) => formatFlag(voyage?.[`${end}Port`]?.isEuPort)],
    [`${label} time (UTC)`, ({voyage}) => buildDateCell(voyage?.[`${end}Time`] ?? null)],
  ];
}

const REPORT_COLUMNS: LogColumn[] = [
  ['Report time (UTC)', ({report}) => buildDateCell(report.reportTime)],
  ['Share in year', ({yearFraction}) => yearFraction],
  ['Status', ({report}) => REPORT_STATUS_LABELS[report.status]],
  ...listPortColumns('Departure', 'departure'),
  ...listPortColumns('Arrival', 'arrival'),
  [
    'Arrival is a port of call',
    ({voyage}) => voyage?.arrivalPort && formatFlag(voyage.isArrivalPortOfCall),
  ],
  [
    'EU ETS exemption',
    ({voyage}) => voyage?.etsExemption && ETS_EXEMPTION_LABELS[voyage.etsExemption],
  ],
  ['Latitude', ({report}) => report.latitude],
  ['Longitude', ({report}) => report.longitude],
  ['Distance (nm)', ({report}) => report.distanceNm],
  ['Hours steamed', ({report}) => report.hoursSteamed],
  ['Cargo (t)', ({report}) => report.cargoTonnes],
  ['Shore power (kWh)', ({report}) => report.shorePowerKwh],
];

function listFuelColumns(fuelType: string, name: string, dcs: DcsResult): LogColumn[] {
  const co2Factor = dcs.fuels.find(fuel => fuel.fuelType === fuelType)?.co2Factor;
  const findTonnes = (quantities: readonly FuelQuantity[]): number | undefined =>
    quantities.find(quantity => quantity.fuelType === fuelType)?.tonnes;
  return [
    ...CONSUMERS.map((consumer): LogColumn => [
      `${name} ${CONSUMER_LABELS[consumer].toLowerCase()} (t)`,
      ({report}) => findTonnes(report.fuelConsumptions.filter(use => use.consumer === consumer)),
    ]),
    [`${name} remaining on board (t)`, ({report}) => findTonnes(report.remainingOnBoard)],
    [`${name} bunkered (t)`, ({report}) => findTonnes(report.bunkerings)],
    [`${name} CO₂ factor`, () => co2Factor],
  ];
}

function listFuelTypes(entries: readonly ComplianceLogEntry[]): string[] {
  const fuelTypes = entries.flatMap(({report}) => listReportFuelTypes(report));
  return removeDuplicates(fuelTypes).sort(compareFuelTypes);
}

/** `dcs.fuels` has a factor only for the fuels that were burnt in the year. */
function calculateYearCo2Tonnes({report, yearFraction}: LogRow, dcs: DcsResult): number {
  const quantities = report.fuelConsumptions
    .map(({fuelType, tonnes}) => ({fuelType, tonnes: tonnes * yearFraction}))
    .filter(({tonnes}) => tonnes > 0);
  const factors = dcs.fuels.map(fuel => ({...fuel, version: fuel.factorVersion}));
  return calculateCo2Tonnes(quantities, factors);
}

/**
 * Returns one row for each report, with its values as filed. A total of the year is the sum of its
 * column multiplied by "Share in year".
 */
export function renderLogCsv(log: ComplianceLog, getCurrentFuelName: FuelNameLookup): string {
  const {compliance, entries} = log;
  const {vessel, year, dcs} = compliance;
  const getFuelName = createFuelNameLookup(compliance, getCurrentFuelName);
  const voyagesById = new Map(log.voyages.map(voyage => [voyage.id, voyage]));
  const findingsByReportId = groupBy(compliance.findings, finding => finding.noonReportId);
  const formatFindings = ({report}: LogRow): string | undefined =>
    findingsByReportId
      .get(report.id)
      ?.map(finding => describeFinding(finding, getFuelName).title)
      .join('. ');

  const columns: LogColumn[] = [
    ['Vessel', () => vessel.name],
    ['IMO number', () => vessel.imoNumber],
    ['Year', () => year],
    ['Year status', () => formatLockStatus(compliance)],
    ...REPORT_COLUMNS,
    ...listFuelTypes(entries).flatMap(fuelType =>
      listFuelColumns(fuelType, getFuelName(fuelType), dcs),
    ),
    ['CO₂ in year (t)', row => calculateYearCo2Tonnes(row, dcs)],
    ['Photos', ({report}) => report.photoIds.length],
    ['Findings', formatFindings],
    ['Remarks', ({report}) => report.remarks],
  ];
  const rows = entries.map(entry => ({...entry, voyage: voyagesById.get(entry.report.voyageId)}));
  return encodeCsv([
    columns.map(([header]) => header),
    ...rows.map(row => columns.map(([, getValue]) => getValue(row) ?? null)),
  ]);
}
