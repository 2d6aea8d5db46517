import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {readCoordinate} from './coordinateValues';
import {readPartialNumber, readTypedFuel, type ReportFormValues} from './reportFormValues';
import type {ReportSurroundings} from './reportPrefill';
import type {Finding, FindingKind} from '../../../../core/noonReport/findingSchemas';
import {collectReportFindings} from '../../../../core/noonReport/findings';
import {useDevice} from '../../../device/DeviceServices';
import type {DecimalSeparator} from '../../../utils/numberParsing';
import {FindingNotice} from '../FindingNotice';

type FormSection = 'time' | 'navigation' | 'fuel' | 'fuelTotal' | 'photos';

/** The part of the form whose fields fix each kind of finding. */
const SECTION_BY_KIND: Record<FindingKind, FormSection> = {
  report_gap: 'time',
  missing_departure_report: 'time',
  at_sea_after_arrival: 'navigation',
  missing_arrival_report: 'navigation',
  hours_exceed_period: 'navigation',
  implausible_speed: 'navigation',
  position_discontinuity: 'navigation',
  fuel_imbalance: 'fuel',
  no_fuel_under_way: 'fuelTotal',
  missing_delivery_note: 'photos',
};

const NO_FUEL = {fuelConsumptions: [], remainingOnBoard: [], bunkerings: []};

/** A value that is not typed yet is NaN, which no check reports on. */
function collectTypedFindings(
  values: ReportFormValues,
  {previousReport, voyage}: ReportSurroundings,
  separator: DecimalSeparator,
): Finding[] {
  if (!voyage) {
    return [];
  }
  const report = {
    ...values,
    ...(readTypedFuel(values.fuels, separator) ?? NO_FUEL),
    id: '',
    vesselId: voyage.vesselId,
    voyageId: voyage.id,
    latitude: readCoordinate(values.latitude, 'latitude').value ?? NaN,
    longitude: readCoordinate(values.longitude, 'longitude').value ?? NaN,
    distanceNm: readPartialNumber(values.distanceNm, separator),
    hoursSteamed: readPartialNumber(values.hoursSteamed, separator),
    cargoTonnes: readPartialNumber(values.cargoTonnes, separator),
    shorePowerKwh: null,
  };
  return collectReportFindings({report, previousReport, voyage});
}

interface LiveFindingsProps {
  section: Exclude<FormSection, 'fuel'>;
  surroundings: ReportSurroundings;
}

/** The findings of one part of the form. It renders again only when they change. */
export function LiveFindings({section, surroundings}: LiveFindingsProps): ReactElement[] {
  const {decimalSeparator} = useDevice();
  const {getValues} = useFormContext<ReportFormValues>();
  const listFindings = (values: ReportFormValues): Finding[] =>
    collectTypedFindings(values, surroundings, decimalSeparator).filter(
      finding => SECTION_BY_KIND[finding.kind] === section,
    );
  // The watched result only triggers renders: it is not recomputed when `surroundings` changes.
  useWatch({compute: listFindings});
  return listFindings(getValues()).map(finding => (
    <FindingNotice key={finding.kind} finding={finding} />
  ));
}
