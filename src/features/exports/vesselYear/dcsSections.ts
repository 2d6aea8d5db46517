import type {CiiResult} from '../../../../core/cii/ciiSchemas';
import {removeDuplicates} from '../../../../core/common/collections';
import {sumBy} from '../../../../core/common/numbers';
import type {DcsConsumer, DcsResult} from '../../../../core/dcs/dcsSchemas';
import {CONSUMERS} from '../../../../core/noonReport/noonReportSchemas';
import type {FuelNameLookup} from '../../../api/cachedQueries';
import {CONSUMER_LABELS} from '../../../utils/labels';
import {formatHours, formatShare} from '../../../utils/numberFormat';
import {formatFullDateTime, formatLongDate, formatMonthName} from '../../../utils/timeFormat';
import {DCS_OUT_OF_SCOPE_TEXT} from '../../resultTexts/dcsTexts';
import {
  buildCiiCell,
  buildFactorCell,
  buildNotes,
  buildNumberCell,
  buildTonnesCell,
  type Cell,
  type FactsBlock,
  type Section,
  type TableBlock,
} from '../formats/exportDocument';

function buildActivityFacts(dcs: DcsResult): FactsBlock {
  const shorePower =
    dcs.shorePowerKwh > 0
      ? {cell: buildNumberCell(dcs.shorePowerKwh), unit: 'kWh'}
      : {cell: 'None reported'};
  return {
    kind: 'facts',
    facts: [
      {label: 'Distance', cell: buildNumberCell(dcs.distanceNm), unit: 'nm'},
      {label: 'Distance under way', cell: buildNumberCell(dcs.distanceUnderWayNm), unit: 'nm'},
      {
        label: 'Distance not under way',
        cell: buildNumberCell(dcs.distanceNotUnderWayNm),
        unit: 'nm',
      },
      {label: 'Laden distance', cell: buildNumberCell(dcs.ladenDistanceNm), unit: 'nm'},
      {label: 'Transport work', cell: buildNumberCell(dcs.transportWorkTonneNm), unit: 't·nm'},
      {label: 'Hours under way', cell: buildNumberCell(dcs.hoursUnderWay, formatHours), unit: 'h'},
      {label: 'Shore power', ...shorePower},
      {label: 'Noon reports', cell: buildNumberCell(dcs.reportCount)},
      {
        label: 'Days reported',
        cell: buildNumberCell(dcs.reportedDayCount),
        unit: `of ${dcs.elapsedDayCount}`,
      },
      {label: 'Due date', cell: dcs.isInScope ? formatLongDate(dcs.dueDate) : 'No report is due'},
    ],
  };
}

function buildFuelTable(dcs: DcsResult): TableBlock {
  return {
    kind: 'table',
    title: 'Fuel and CO₂',
    headers: ['Fuel type', 'Fuel, t', 'CO₂ factor', 'CO₂, t'],
    rows: dcs.fuels.map(fuel => [
      fuel.name,
      buildTonnesCell(fuel.tonnes),
      buildFactorCell(fuel.co2Factor, 3),
      buildTonnesCell(fuel.co2Tonnes),
    ]),
    totalRow: ['Total', buildTonnesCell(dcs.fuelTonnes), '', buildTonnesCell(dcs.co2Tonnes)],
  };
}

function buildConsumerTable(
  dcs: DcsResult,
  title: string,
  quantityName: 'tonnes' | 'notUnderWayTonnes',
): TableBlock {
  const buildRow = (label: string, uses: readonly DcsConsumer[]): Cell[] => [
    label,
    ...CONSUMERS.map(consumer =>
      buildTonnesCell(uses.find(use => use.consumer === consumer)?.[quantityName] ?? null),
    ),
    buildTonnesCell(sumBy(uses, use => use[quantityName])),
  ];
  return {
    kind: 'table',
    title,
    headers: [
      'Fuel type',
      ...CONSUMERS.map(consumer => `${CONSUMER_LABELS[consumer]}, t`),
      'Total, t',
    ],
    rows: dcs.fuels.map(fuel => buildRow(fuel.name, fuel.consumers)),
    totalRow: buildRow('Total', dcs.consumers),
  };
}

export function buildDcsSection(dcs: DcsResult): Section {
  const splitTexts = dcs.yearEndSplits.map(({report, periodStartTime, yearFraction}) => ({
    message: `The report of ${formatFullDateTime(report.reportTime)} covers the time since ${formatFullDateTime(periodStartTime)}, so ${formatShare(yearFraction)} of it counts in this year.`,
  }));
  return {
    title: 'IMO DCS',
    blocks: [
      ...buildNotes(!dcs.isInScope && DCS_OUT_OF_SCOPE_TEXT),
      buildActivityFacts(dcs),
      buildFuelTable(dcs),
      buildConsumerTable(dcs, 'Fuel by consumer', 'tonnes'),
      buildConsumerTable(dcs, 'Fuel by consumer while not under way', 'notUnderWayTonnes'),
      ...buildNotes(
        ...splitTexts,
        !dcs.isYearEndCovered && {message: 'No report covers the end of 31 December.'},
      ),
    ],
  };
}

export function buildMonthSection(dcs: DcsResult, cii: CiiResult): Section {
  const buildFigures = (totals: Omit<DcsResult['months'][number], 'month' | 'fuels'>): Cell[] => [
    buildNumberCell(totals.reportCount),
    buildNumberCell(totals.distanceNm),
    buildNumberCell(totals.hoursUnderWay, formatHours),
    buildTonnesCell(totals.fuelTonnes),
    buildTonnesCell(totals.co2Tonnes),
  ];
  const table: TableBlock = {
    kind: 'table',
    headers: [
      'Month',
      'Reports',
      'Distance, nm',
      'Under way, h',
      'Fuel, t',
      'CO₂, t',
      'Attained CII',
    ],
    rows: dcs.months.map(totals => [
      formatMonthName(totals.month),
      ...buildFigures(totals).map(cell => (totals.reportCount > 0 ? cell : null)),
      buildCiiCell(cii.months.find(({month}) => month === totals.month)?.attainedCii ?? null),
    ]),
    totalRow: ['Year', ...buildFigures(dcs), buildCiiCell(cii.attainedCii)],
  };
  return {title: 'By month', blocks: [table]};
}

export function buildFuelBalanceSection(dcs: DcsResult, getFuelName: FuelNameLookup): Section {
  const fuelTypes = removeDuplicates(
    [...dcs.fuels, ...dcs.fuelBalances].map(fuel => fuel.fuelType),
  );
  const columns = [
    ['Opening, t', 'openingTonnes'],
    ['Bunkered, t', 'bunkeredTonnes'],
    ['Closing, t', 'closingTonnes'],
    ['Expected, t', 'expectedTonnes'],
    ['Logged, t', 'reportedTonnes'],
    ['Difference, t', 'differenceTonnes'],
  ] as const;
  const rows = fuelTypes.map(fuelType => {
    const balance = dcs.fuelBalances.find(item => item.fuelType === fuelType);
    const verdict = balance?.isBalanced ? 'Balanced' : 'Out of balance';
    return [
      getFuelName(fuelType),
      ...columns.map(([, fieldName]) => buildTonnesCell(balance?.[fieldName] ?? null)),
      balance ? verdict : 'Too few readings',
    ];
  });
  return {
    title: 'Fuel balance',
    blocks: [
      {kind: 'table', headers: ['Fuel type', ...columns.map(([header]) => header), 'Result'], rows},
      ...buildNotes({
        message:
          'Expected = opening + bunkered − closing. It runs from the year’s first reading of fuel on board to its last, so the logged tonnes can differ from the year’s total.',
      }),
    ],
  };
}

export function buildFactorSection(dcs: DcsResult): Section {
  const table: TableBlock = {
    kind: 'table',
    headers: [
      'Fuel type',
      'CO₂, t per t of fuel',
      'CH₄, t per t of fuel',
      'N₂O, t per t of fuel',
      'Version',
    ],
    rows: dcs.fuels.map(fuel => [
      fuel.name,
      buildFactorCell(fuel.co2Factor, 3),
      buildFactorCell(fuel.ch4Factor, 5),
      buildFactorCell(fuel.n2oFactor, 5),
      buildNumberCell(fuel.factorVersion),
    ]),
  };
  return {title: 'Emission factors', blocks: [table]};
}
