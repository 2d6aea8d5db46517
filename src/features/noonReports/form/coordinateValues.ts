import {roundToDecimals} from '../../../../core/common/numbers';
import {
  type DecimalSeparator,
  formatNumberInput,
  parseNumberText,
} from '../../../utils/numberParsing';
import {AXES, type Axis, splitCoordinate} from '../../../utils/positionFormat';

export interface CoordinateValues {
  degrees: string;
  minutes: string;
  /** South or west. */
  isNegative: boolean;
}

const STORED_DECIMAL_COUNT = 6;
const MINUTE_DECIMAL_COUNTS = [1, 2, 3, 4];

/** Uses the fewest decimals of a minute that give `coordinate` back, so that an edit does not move it. */
export function createCoordinateValues(
  coordinate: number,
  separator: DecimalSeparator,
): CoordinateValues {
  const {degrees, minutes} =
    MINUTE_DECIMAL_COUNTS.map(decimalCount => splitCoordinate(coordinate, decimalCount)).find(
      parts =>
        roundToDecimals(parts.degrees + parts.minutes / 60, STORED_DECIMAL_COUNT) ===
        Math.abs(coordinate),
    ) ?? splitCoordinate(coordinate, 5);
  return {
    degrees: String(degrees),
    minutes: formatNumberInput(minutes, separator),
    isNegative: coordinate < 0,
  };
}

export type CoordinateResult = {value: number; error?: undefined} | {value: null; error: string};

/** Accepts degrees with minutes, or decimal degrees alone. */
export function readCoordinate(values: CoordinateValues, axis: Axis): CoordinateResult {
  const degrees = parseNumberText(values.degrees.replace('°', ''));
  const minutes = parseNumberText(values.minutes.replace(/['′]/, '').trim() || '0');
  if (degrees.status === 'empty') {
    return {value: null, error: 'Required'};
  }
  if (degrees.status !== 'valid' || minutes.status !== 'valid') {
    return {value: null, error: 'Enter a number'};
  }
  if (minutes.value < 0 || minutes.value >= 60) {
    return {value: null, error: 'Minutes must be under 60'};
  }
  if (minutes.value > 0 && !Number.isInteger(degrees.value)) {
    return {value: null, error: 'Use decimal degrees or minutes, not both'};
  }
  const magnitude = Math.abs(degrees.value) + minutes.value / 60;
  const {maxDegrees} = AXES[axis];
  if (magnitude > maxDegrees) {
    return {value: null, error: `Must be ${maxDegrees}° or less`};
  }
  return {value: values.isNegative ? -magnitude : magnitude};
}

/** Moves a minus sign that was pasted into the degrees to the hemisphere. Decimals replace the minutes. */
export function changeDegrees(values: CoordinateValues, text: string): CoordinateValues {
  const degrees = text.replace(/^\s*[-−]+/, '');
  const minutes = /[.,]/.test(degrees) ? '' : values.minutes;
  return {degrees, minutes, isNegative: values.isNegative || degrees !== text};
}
