import type {LucideIcon} from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';

import type {Finding, FindingKind} from '../../../core/noonReport/findingSchemas';
import type {FuelNameLookup} from '../../api/cachedQueries';
import {formatHours, formatNumber, formatTonnes} from '../../utils/numberFormat';
import {formatDateTime} from '../../utils/timeFormat';

/** The icon of each kind, and its name for a group of findings. */
export const FINDING_KINDS: Record<FindingKind, {icon: LucideIcon; groupLabel: string}> = {
  report_gap: {icon: Clock, groupLabel: 'Gaps between reports'},
  fuel_imbalance: {icon: Scale, groupLabel: 'Fuel out of balance'},
  missing_delivery_note: {icon: Camera, groupLabel: 'Missing delivery notes'},
  hours_exceed_period: {icon: Timer, groupLabel: 'Too many hours steamed'},
  implausible_speed: {icon: Gauge, groupLabel: 'Implausible speeds'},
  position_discontinuity: {icon: Compass, groupLabel: 'Position jumps'},
  no_fuel_under_way: {icon: Fuel, groupLabel: 'Under way with no fuel'},
  missing_arrival_report: {icon: Anchor, groupLabel: 'Missing arrival reports'},
  missing_departure_report: {icon: Navigation, groupLabel: 'Missing departure reports'},
  at_sea_after_arrival: {icon: Route, groupLabel: 'At sea after arrival'},
};

interface Imbalance {
  bunkeredTonnes: number;
  reportedTonnes: number;
  expectedTonnes: number;
}

export function explainImbalance({
  bunkeredTonnes,
  reportedTonnes,
  expectedTonnes,
}: Imbalance): string {
  const tonnes = `${formatTonnes(Math.abs(expectedTonnes))} t`;
  const hasBunkered = bunkeredTonnes > 0;
  if (expectedTonnes < 0) {
    return `Fuel on board rose by ${tonnes} ${hasBunkered ? 'more than was bunkered' : 'without bunkering'}.`;
  }
  const change = hasBunkered
    ? `With the bunkering, ${tonnes} was used`
    : `Fuel on board fell by ${tonnes}`;
  return `${change}, but ${formatTonnes(reportedTonnes)} t is logged.`;
}

export interface FindingText {
  /** Short enough for a chip. No full stop. */
  title: string;
  /** What is wrong and how to fix it, in full sentences. */
  explanation: string;
}

export function describeFinding(finding: Finding, getFuelName: FuelNameLookup): FindingText {
  switch (finding.kind) {
    case 'report_gap':
      return {
        title: `${formatNumber(finding.gapHours)} h without a report`,
        explanation: `The report before this one is from ${formatDateTime(finding.previousReportTime)}.`,
      };
    case 'fuel_imbalance':
      return {
        title: `${getFuelName(finding.fuelType)} is ${formatTonnes(Math.abs(finding.differenceTonnes))} t out of balance`,
        explanation: explainImbalance(finding),
      };
    case 'missing_delivery_note': {
      const fuels = finding.bunkerings.map(
        ({fuelType, tonnes}) => `${formatTonnes(tonnes)} t ${getFuelName(fuelType)}`,
      );
      return {
        title: 'Bunkering has no delivery note',
        explanation: `Add a photo of the delivery note for ${fuels.join(' and ')}.`,
      };
    }
    case 'hours_exceed_period':
      return {
        title: 'Too many hours steamed',
        explanation: `${formatHours(finding.hoursSteamed)} h is logged, but the previous report was ${formatHours(finding.periodHours)} h earlier.`,
      };
    case 'implausible_speed':
      return {
        title:
          finding.hoursSteamed > 0
            ? `Implausible speed of ${formatNumber(finding.distanceNm / finding.hoursSteamed)} knots`
            : 'Distance with no hours steamed',
        explanation: `Check the distance of ${formatNumber(finding.distanceNm)} nm and the hours steamed.`,
      };
    case 'position_discontinuity':
      return {
        title: `Position jumps ${formatNumber(finding.greatCircleNm)} nm`,
        explanation: `Only ${formatNumber(finding.distanceNm)} nm is logged since the previous position. Check the hemispheres.`,
      };
    case 'no_fuel_under_way':
      return {
        title: 'Under way with no fuel',
        explanation: `${formatNumber(finding.distanceNm)} nm is logged, but no consumption.`,
      };
    case 'missing_arrival_report':
      return {
        title: 'No report at arrival',
        explanation: `This port report has ${formatHours(finding.hoursSteamed)} h steamed. A report at the arrival time keeps sea and port fuel apart.`,
      };
    case 'missing_departure_report':
      return {
        title: 'No report at departure',
        explanation: `This report includes time in port. A report at ${formatDateTime(finding.departureTime)} keeps port and sea fuel apart.`,
      };
    case 'at_sea_after_arrival':
      return {
        title: 'At sea after arrival',
        explanation: `The voyage arrived on ${formatDateTime(finding.arrivalTime)}. Open the next voyage.`,
      };
  }
}
