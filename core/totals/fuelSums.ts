import {groupBy} from '../common/collections.ts';
import {sumBy} from '../common/numbers.ts';
import {compareFuelTypes} from '../factors/defaultFactors.ts';
import {
  CONSUMERS,
  type FuelConsumption,
  type FuelQuantity,
} from '../noonReport/noonReportSchemas.ts';

export function sumTonnes(quantities: readonly {tonnes: number}[]): number {
  return sumBy(quantities, ({tonnes}) => tonnes);
}

function groupByFuelType<Quantity extends FuelQuantity>(
  quantities: readonly Quantity[],
): [string, Quantity[]][] {
  const groups = groupBy(quantities, ({fuelType}) => fuelType);
  return [...groups].sort(([left], [right]) => compareFuelTypes(left, right));
}

/** Returns one total for each fuel, in fuel order. */
export function sumByFuelType(quantities: readonly FuelQuantity[]): FuelQuantity[] {
  return groupByFuelType(quantities).map(([fuelType, group]) => ({
    fuelType,
    tonnes: sumTonnes(group),
  }));
}

/** Returns one total for each fuel and consumer that used fuel, in fuel and consumer order. */
export function sumByFuelTypeAndConsumer(
  consumptions: readonly FuelConsumption[],
): FuelConsumption[] {
  return groupByFuelType(consumptions)
    .flatMap(([fuelType, group]) =>
      CONSUMERS.map(consumer => ({
        fuelType,
        consumer,
        tonnes: sumBy(group, item => (item.consumer === consumer ? item.tonnes : 0)),
      })),
    )
    .filter(({tonnes}) => tonnes > 0);
}
