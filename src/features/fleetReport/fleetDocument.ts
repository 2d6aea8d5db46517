import {getCo2Tonnes, getTaxableTonnes, listFigureRemarks} from './fleetTable';
import {sumBy} from '../../../core/common/numbers';
import type {FleetReport, FleetReportRow} from '../../api/generated';
import {SHIP_TYPE_LABELS} from '../../utils/labels';
import {formatFullDateTime} from '../../utils/timeFormat';
import {
  buildNotes,
  buildNumberCell,
  buildRatingCell,
  type Cell,
  type ExportDocument,
  type Section,
} from '../exports/formats/exportDocument';
import {buildFileBaseName} from '../exports/formats/fileName';
import {CII_CORRECTION_FACTOR_NOTE} from '../resultTexts/ciiTexts';
import {CHANGED_SINCE_LOCK_TEXT, formatLockStatus} from '../resultTexts/lockTexts';

function listRemarks(row: FleetReportRow): string[] {
  const lockRemarks = row.hasChangedSinceLock ? [CHANGED_SINCE_LOCK_TEXT.title] : [];
  return [...lockRemarks, ...listFigureRemarks(row)];
}

function buildVesselCells(row: FleetReportRow): Cell[] {
  return [
    row.name,
    row.imoNumber,
    SHIP_TYPE_LABELS[row.shipType],
    {
      rawValue: formatLockStatus(row),
      text: row.hasChangedSinceLock ? 'Changed' : formatLockStatus(row),
    },
    buildNumberCell(row.hasData ? row.findingCount : null),
    buildNumberCell(getCo2Tonnes(row)),
    buildNumberCell(getTaxableTonnes(row)),
    buildRatingCell(row.ciiRating),
  ];
}

function buildRatingSection({vessels, totals}: FleetReport): Section {
  const counts = [
    ...totals.ratings.map(({vesselCount}) => vesselCount),
    vessels.filter(row => row.ciiRating === null).length,
  ];
  return {
    title: 'CII ratings',
    blocks: [
      {
        kind: 'table',
        headers: ['Rating', ...totals.ratings.map(({rating}) => buildRatingCell(rating)), 'None'],
        rows: [['Vessels', ...counts.map(count => buildNumberCell(count))]],
      },
      ...buildNotes({message: CII_CORRECTION_FACTOR_NOTE}),
    ],
  };
}

function buildVesselSection({vessels, totals}: FleetReport): Section {
  const sums = [sumBy(vessels, row => row.findingCount), totals.co2Tonnes, totals.etsTaxableTonnes];
  return {
    title: 'Vessels',
    blocks: [
      {
        kind: 'table',
        headers: [
          'Vessel',
          'IMO number',
          'Ship type',
          'Status',
          'Findings',
          'CO₂, t',
          'ETS taxable, t',
          'CII',
        ],
        textColumnCount: 4,
        rows: vessels.map(buildVesselCells),
        totalRow: ['Total', '', '', '', ...sums.map(sum => buildNumberCell(sum)), ''],
      },
    ],
  };
}

function listRemarkSections(vessels: readonly FleetReportRow[]): Section[] {
  const rows = vessels
    .filter(row => listRemarks(row).length > 0)
    .map(row => [row.name, row.imoNumber, listRemarks(row).join('. ')]);
  const headers = ['Vessel', 'IMO number', 'Remark'];
  return rows.length > 0
    ? [{title: 'Remarks', blocks: [{kind: 'table', headers, textColumnCount: 3, rows}]}]
    : [];
}

/** Counts the vessels that have reports in the year, and those of them that are locked. */
export function countLockedVessels(vessels: readonly FleetReportRow[]): {
  lockedCount: number;
  reportingCount: number;
} {
  const reportingVessels = vessels.filter(row => row.hasData);
  return {
    lockedCount: reportingVessels.filter(row => row.isLocked).length,
    reportingCount: reportingVessels.length,
  };
}

/** Keeps the order of `report.vessels`. It is a draft until every vessel with reports is locked. */
export function buildFleetDocument(report: FleetReport, companyName: string): ExportDocument {
  const {year, vessels, totals} = report;
  const {lockedCount, reportingCount} = countLockedVessels(vessels);
  const isLocked = reportingCount > 0 && lockedCount === reportingCount;
  const hasChangedSinceLock = vessels.some(row => row.hasChangedSinceLock);
  const statusLabel = formatLockStatus({isLocked, hasChangedSinceLock});
  const subtitle = `Fleet report ${year}`;
  return {
    fileBaseName: buildFileBaseName([companyName, subtitle, statusLabel]),
    title: companyName,
    subtitle,
    status: {label: statusLabel, isFinal: isLocked && !hasChangedSinceLock},
    footerText: `${subtitle} · ${statusLabel}`,
    metadata: [
      {label: 'Period', cell: `1 January to 31 December ${year}, UTC`},
      {label: 'As of', cell: formatFullDateTime(report.calculatedAt)},
    ],
    keyFigures: [
      {label: 'CO₂ emitted', cell: buildNumberCell(totals.co2Tonnes), unit: 't'},
      {label: 'EU ETS taxable', cell: buildNumberCell(totals.etsTaxableTonnes), unit: 't'},
      {label: 'Fuel', cell: buildNumberCell(totals.fuelTonnes), unit: 't'},
      {label: 'Distance', cell: buildNumberCell(totals.distanceNm), unit: 'nm'},
      {label: 'Vessels locked', cell: buildNumberCell(lockedCount), unit: `of ${reportingCount}`},
    ],
    notes: buildNotes(
      hasChangedSinceLock && {
        title: CHANGED_SINCE_LOCK_TEXT.title,
        message: `${CHANGED_SINCE_LOCK_TEXT.message} The remarks name the vessels.`,
      },
    ),
    sections: [
      buildRatingSection(report),
      buildVesselSection(report),
      ...listRemarkSections(vessels),
    ],
  };
}
