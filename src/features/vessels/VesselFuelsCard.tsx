import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {buildFuelOptions, FuelGradeNotice} from './fuelOptions';
import type {VesselFormValues} from './vesselFormValues';
import {METHANE_SLIP_PERCENT} from '../../../core/ets/etsRules';
import {LNG_FUEL_TYPE} from '../../../core/factors/defaultFactors';
import type {EmissionFactor} from '../../api/generated';
import {Card, CardHeader} from '../../components/Card';
import {MultiSelectField, SelectField} from '../../components/form/SelectField';

const ENGINE_TYPES: {value: number; label: string}[] = [
  {value: METHANE_SLIP_PERCENT.ottoMediumSpeed, label: 'Otto, medium speed'},
  {value: METHANE_SLIP_PERCENT.leanBurnSparkIgnition, label: 'Lean-burn spark ignition'},
  {value: METHANE_SLIP_PERCENT.ottoSlowSpeed, label: 'Otto, slow speed'},
  {value: METHANE_SLIP_PERCENT.dieselSlowSpeed, label: 'Diesel, slow speed'},
];

type SlipFieldName = 'mainEngineMethaneSlipPercent' | 'auxiliaryEngineMethaneSlipPercent';

function EngineTypeField({name, label}: {name: SlipFieldName; label: string}): ReactElement {
  const slipPercent = useWatch<VesselFormValues, SlipFieldName>({name});
  return (
    <SelectField
      name={name}
      label={label}
      placeholder="Other"
      hint={`${slipPercent} % methane slip, which counts for EU ETS only`}
      options={ENGINE_TYPES.map(type => ({...type, description: `${type.value} % methane slip`}))}
    />
  );
}

export function VesselFuelsCard({factors}: {factors: EmissionFactor[]}): ReactElement {
  const fuelTypes = useWatch<VesselFormValues, 'fuelTypes'>({name: 'fuelTypes'});
  return (
    <Card>
      <CardHeader title="Fuels" />
      <MultiSelectField
        name="fuelTypes"
        label="Fuel types"
        hint="The noon report asks for each of these."
        options={buildFuelOptions(factors)}
        sheetHeader={<FuelGradeNotice />}
      />
      {fuelTypes.includes(LNG_FUEL_TYPE) && (
        <>
          <EngineTypeField name="mainEngineMethaneSlipPercent" label="Main engine type" />
          <EngineTypeField name="auxiliaryEngineMethaneSlipPercent" label="Auxiliary engine type" />
        </>
      )}
    </Card>
  );
}
