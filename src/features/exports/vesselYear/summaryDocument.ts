import {buildCiiSection} from './ciiSection';
import {
  buildDcsSection,
  buildFactorSection,
  buildFuelBalanceSection,
  buildMonthSection,
} from './dcsSections';
import {buildEtsLegSection, buildEtsSection} from './etsSections';
import {buildVesselFileBaseName, createFuelNameLookup} from './vesselYearNames';
import type {FuelNameLookup} from '../../../api/cachedQueries';
import type {Compliance, Finding} from '../../../api/generated';
import {formatFullDateTime} from '../../../utils/timeFormat';
import {describeFinding} from '../../noonReports/findingTexts';
import {CHANGED_SINCE_LOCK_TEXT, describeLock, formatLockStatus} from '../../resultTexts/lockTexts';
import {NO_DATA_TEXT} from '../../resultTexts/statusText';
import {listVesselParticulars} from '../../resultTexts/vesselParticulars';
import {
  buildNotes,
  buildNumberCell,
  buildRatingCell,
  buildTonnesCell,
  type ExportDocument,
  type Fact,
  type Section,
} from '../formats/exportDocument';

const PURPOSE_TEXT = 'This summary of the vessel’s noon reports is not a statutory form.';

function listKeyFigures({dcs, ets, cii, findings}: Compliance): Fact[] {
  const taxable = ets.isInScope
    ? {cell: buildTonnesCell(ets.taxableTonnes), unit: 't'}
    : {cell: 'Not in scope'};
  return [
    {label: 'CO₂ emitted', cell: buildTonnesCell(dcs.co2Tonnes), unit: 't'},
    {label: 'Fuel', cell: buildTonnesCell(dcs.fuelTonnes), unit: 't'},
    {label: 'EU ETS taxable', ...taxable},
    {
      label: 'CII rating',
      cell: buildRatingCell(cii.rating),
      unit: cii.rating && cii.isIndicative ? 'indicative' : undefined,
    },
    {label: 'Open findings', cell: buildNumberCell(findings.length)},
  ];
}

function buildParticularsSection(compliance: Compliance): Section {
  const facts = listVesselParticulars(compliance).map(({label, rawValue, value, unit}) => ({
    label,
    cell: {rawValue, text: value},
    unit,
  }));
  return {title: 'Vessel particulars', blocks: [{kind: 'facts', facts}]};
}

function buildFindingSection(findings: readonly Finding[], getFuelName: FuelNameLookup): Section {
  const items = findings.map(finding => {
    const {title, explanation} = describeFinding(finding, getFuelName);
    return {label: formatFullDateTime(finding.reportTime), title, message: explanation};
  });
  return {title: 'Open findings', blocks: [{kind: 'list', items}]};
}

function listResultSections(compliance: Compliance, getFuelName: FuelNameLookup): Section[] {
  const {dcs, ets, cii, year, findings} = compliance;
  return [
    buildDcsSection(dcs),
    buildEtsSection(ets),
    buildCiiSection(cii, year),
    buildMonthSection(dcs, cii),
    buildFuelBalanceSection(dcs, getFuelName),
    buildFactorSection(dcs),
    ...(findings.length > 0 ? [buildFindingSection(findings, getFuelName)] : []),
    ...(ets.isInScope ? [buildEtsLegSection(ets)] : []),
  ];
}

export function buildSummaryDocument(
  compliance: Compliance,
  companyName: string,
  getCurrentFuelName: FuelNameLookup,
): ExportDocument {
  const {vessel, year, hasData, isLocked, hasChangedSinceLock} = compliance;
  const getFuelName = createFuelNameLookup(compliance, getCurrentFuelName);
  const subtitle = `Emissions summary ${year}`;
  const statusLabel = formatLockStatus(compliance);
  return {
    fileBaseName: buildVesselFileBaseName(compliance, 'summary'),
    title: vessel.name,
    subtitle,
    status: {label: statusLabel, isFinal: isLocked && !hasChangedSinceLock},
    footerText: `IMO ${vessel.imoNumber} · ${subtitle} · ${statusLabel}`,
    metadata: [
      {label: 'Company', cell: companyName},
      {label: 'Period', cell: `1 January to 31 December ${year}, UTC`},
      {label: 'As of', cell: formatFullDateTime(compliance.calculatedAt)},
    ],
    keyFigures: hasData ? listKeyFigures(compliance) : [],
    notes: buildNotes(
      {message: `${describeLock(compliance)} ${PURPOSE_TEXT}`},
      hasChangedSinceLock && CHANGED_SINCE_LOCK_TEXT,
      !hasData && NO_DATA_TEXT,
    ),
    sections: [
      buildParticularsSection(compliance),
      ...(hasData ? listResultSections(compliance, getFuelName) : []),
    ],
  };
}
