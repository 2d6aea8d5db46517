import Calculator from 'lucide-react-native/icons/calculator';
import Scale from 'lucide-react-native/icons/scale';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {readTypedFuel, type ReportFormValues} from './reportFormValues';
import {
  calculateExpectedRobTonnes,
  checkReportConsumption,
  findRobTonnes,
  type ReportFuel,
  sumFuelTonnes,
} from '../../../../core/noonReport/consumptionCheck';
import type {
  Consumer,
  NoonReportRecord,
  ReportStatus,
} from '../../../../core/noonReport/noonReportSchemas';
import {Caption} from '../../../components/AppText';
import {Notice} from '../../../components/Notice';
import {useDevice} from '../../../device/DeviceServices';
import {CONSUMER_LABELS} from '../../../utils/labels';
import {formatTonnes} from '../../../utils/numberFormat';
import {formatNumberInput} from '../../../utils/numberParsing';
import {explainImbalance} from '../findingTexts';

export interface FuelProps {
  fuelIndex: number;
  fuelType: string;
  /** The vessel's reports before this one, newest first. */
  earlierReports: readonly NoonReportRecord[];
}

function useTypedFuel(fuelIndex: number): ReportFuel | null {
  const fuel = useWatch<ReportFormValues, `fuels.${number}`>({name: `fuels.${fuelIndex}`});
  return readTypedFuel([fuel], useDevice().decimalSeparator);
}

/** The expected ROB is only a hint: prefilled, it would hide the imbalance that a sounding finds. */
export function ExpectedRobHint({
  fuelIndex,
  fuelType,
  earlierReports: [previousReport],
}: FuelProps): ReactElement | null {
  const fuel = useTypedFuel(fuelIndex);
  const openingTonnes = findRobTonnes(previousReport, fuelType);
  if (!fuel || openingTonnes === undefined) {
    return null;
  }
  const expectedTonnes = calculateExpectedRobTonnes({
    openingTonnes,
    bunkeredTonnes: sumFuelTonnes(fuel.bunkerings, fuelType),
    reportedTonnes: sumFuelTonnes(fuel.fuelConsumptions, fuelType),
  });
  return <Caption>Expected {formatTonnes(expectedTonnes)} t</Caption>;
}

/** The fuel's main consumer in the latest report with the same status. */
function getLikelyConsumer(
  {fuelType, fuelIndex, earlierReports}: FuelProps,
  status: ReportStatus,
): Consumer {
  const consumptions =
    earlierReports.find(report => report.status === status)?.fuelConsumptions ?? [];
  const [largest] = consumptions
    .filter(consumption => consumption.fuelType === fuelType)
    .sort((left, right) => right.tonnes - left.tonnes);
  const isMainEngineFuel = status === 'at_sea' && (fuelIndex === 0 || fuelType !== 'MDO_MGO');
  return largest?.consumer ?? (isMainEngineFuel ? 'main_engine' : 'auxiliary_engine');
}

/** Offers the calculated consumption when only the ROB is typed, and otherwise warns of an imbalance. */
export function FuelBalanceNotice(props: FuelProps): ReactElement | null {
  const {fuelIndex, fuelType} = props;
  const [previousReport] = props.earlierReports;
  const {decimalSeparator} = useDevice();
  const {setValue} = useFormContext<ReportFormValues>();
  const status = useWatch<ReportFormValues, 'status'>({name: 'status'});
  const fuel = useTypedFuel(fuelIndex);
  const check = fuel && checkReportConsumption(fuel, previousReport, fuelType);
  if (!check || check.isBalanced) {
    return null;
  }

  if (fuel.fuelConsumptions.length === 0 && check.expectedTonnes > 0) {
    const consumer = getLikelyConsumer(props, status);
    const tonnesText = formatNumberInput(check.expectedTonnes, decimalSeparator);
    return (
      <Notice
        tone="primary"
        icon={Calculator}
        title={`${formatTonnes(check.expectedTonnes)} t used,`}
        message="going by the fuel on board."
        actions={[
          {
            label: `Log it for ${CONSUMER_LABELS[consumer].toLowerCase()}`,
            onPress: () => setValue(`fuels.${fuelIndex}.${consumer}`, tonnesText),
          },
        ]}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon={Scale}
      title={`${formatTonnes(Math.abs(check.differenceTonnes))} t out of balance.`}
      message={`${explainImbalance(check)} You can still save.`}
    />
  );
}
