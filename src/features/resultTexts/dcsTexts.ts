import type {StatusText} from './statusText';
import {DCS_MIN_GROSS_TONNAGE} from '../../../core/dcs/calculateDcs';
import {formatNumber} from '../../utils/numberFormat';

const MIN_SIZE_TEXT = `${formatNumber(DCS_MIN_GROSS_TONNAGE)} GT`;

export const DCS_OUT_OF_SCOPE_TEXT: StatusText = {
  title: `Not in scope: under ${MIN_SIZE_TEXT}`,
  message: `IMO DCS applies to vessels of ${MIN_SIZE_TEXT} or more, so no report is due.`,
};
