import {sumBy} from '../../../../core/common/numbers';
import type {EtsLeg, EtsResult} from '../../../../core/ets/etsSchemas';
import {formatRoute} from '../../../utils/labels';
import {formatShare} from '../../../utils/numberFormat';
import {formatLongDate} from '../../../utils/timeFormat';
import {
  ETS_CATEGORY_LABELS,
  ETS_OUT_OF_SCOPE_TEXTS,
  ETS_PROVISIONAL_TEXT,
  formatEtsLegName,
  listAllowanceLines,
  listEtsCategoryRows,
} from '../../resultTexts/etsTexts';
import {
  buildDateCell,
  buildNotes,
  buildShareCell,
  buildTonnesCell,
  type Cell,
  type Section,
  type TableBlock,
} from '../formats/exportDocument';

const EMISSION_HEADERS = ['CO₂, t', 'Share', 'In scope, t'];

function buildTotalCells(ets: EtsResult): Cell[] {
  const co2Tonnes = sumBy(ets.categories, category => category.co2Tonnes);
  return [buildTonnesCell(co2Tonnes), '', buildTonnesCell(ets.inScopeCo2Tonnes)];
}

function buildEmissionCells(
  row: Pick<EtsResult['voyages'][number], 'co2Tonnes' | 'scopeFactor' | 'inScopeCo2Tonnes'>,
): Cell[] {
  return [
    buildTonnesCell(row.co2Tonnes),
    buildShareCell(row.scopeFactor),
    buildTonnesCell(row.inScopeCo2Tonnes),
  ];
}

function buildCategoryTable(ets: EtsResult): TableBlock {
  return {
    kind: 'table',
    headers: ['Voyage category', ...EMISSION_HEADERS],
    rows: listEtsCategoryRows(ets).map(row => [row.label, ...buildEmissionCells(row)]),
    totalRow: ['Total', ...buildTotalCells(ets)],
  };
}

function buildAllowanceTable(ets: EtsResult): TableBlock {
  const lineRows = listAllowanceLines(ets).map(({label, tonnes, value}) => [
    label,
    {rawValue: tonnes, text: value},
  ]);
  const taxableLabel = `Taxable CO₂, at a phase-in of ${formatShare(ets.phaseInFactor)}`;
  return {
    kind: 'table',
    headers: [`Allowances due by ${formatLongDate(ets.surrenderDate)}`, 't CO₂e'],
    rows: [[taxableLabel, buildTonnesCell(ets.taxableTonnes)], ...lineRows.slice(0, -1)],
    totalRow: lineRows.at(-1),
  };
}

export function buildEtsSection(ets: EtsResult): Section {
  return {
    title: 'EU ETS',
    blocks: ets.outOfScopeReason
      ? buildNotes(ETS_OUT_OF_SCOPE_TEXTS[ets.outOfScopeReason])
      : [
          buildCategoryTable(ets),
          buildAllowanceTable(ets),
          ...buildNotes(ets.isProvisional && ETS_PROVISIONAL_TEXT),
        ],
  };
}

/** Names the ports of call where they differ from the voyage's own ports, since they set its share. */
function describeLeg(leg: EtsLeg): string {
  const route = formatRoute({departurePort: leg.startPortOfCall, arrivalPort: leg.endPortOfCall});
  return formatEtsLegName(leg) + (leg.hasIntermediateStop ? ` (counts as: ${route})` : '');
}

export function buildEtsLegSection(ets: EtsResult): Section {
  const table: TableBlock = {
    kind: 'table',
    headers: ['Voyage or port stay', 'Category', 'Date', ...EMISSION_HEADERS],
    textColumnCount: 2,
    rows: ets.voyages.map(leg => [
      describeLeg(leg),
      ETS_CATEGORY_LABELS[leg.category],
      buildDateCell(leg.kind === 'arrival_stay' ? leg.arrivalTime : leg.departureTime),
      ...buildEmissionCells(leg),
    ]),
    totalRow: ['Total', '', '', ...buildTotalCells(ets)],
  };
  return {title: 'EU ETS by voyage and port stay', blocks: [table]};
}
