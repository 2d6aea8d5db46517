import type {ReactElement} from 'react';

import type {EmissionFactor} from '../../api/generated';
import {Notice} from '../../components/Notice';
import type {Option} from '../../components/OptionSheet';

const ISO_8217_GRADES: Partial<Record<string, string>> = {
  HFO: 'Grades RME to RMK',
  LFO: 'Grades RMA to RMD',
  MDO_MGO: 'Grades DMX to DMB',
};

export function buildFuelOptions(factors: readonly EmissionFactor[]): Option<string>[] {
  return factors.map(({fuelType, name}) => ({
    value: fuelType,
    label: name,
    description: ISO_8217_GRADES[fuelType],
  }));
}

/** For the top of a fuel picker. */
export function FuelGradeNotice(): ReactElement {
  return (
    <Notice
      title="Burning VLSFO?"
      message="That is a sulphur class. Go by the ISO 8217 grade on the delivery note."
    />
  );
}
