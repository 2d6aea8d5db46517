import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {FactorVersions} from './factors/FactorVersions';
import {LockedFactor} from './factors/LockedFactor';
import {
  buildFactorInput,
  createFactorFormValues,
  type FactorFormOutput,
  factorFormSchema,
} from './factors/factorFormValues';
import {deriveFuelType, findDefaultFactor} from './factors/factorTable';
import {formatCo2Factor} from './parameterFormat';
import {RECALCULATION_NOTE} from './versionTexts';
import {isFuelNameTaken} from '../../../core/factors/factorSchemas';
import {api} from '../../api/api';
import {useFactorTable} from '../../api/cachedQueries';
import {showFailureToast} from '../../api/failureMessages';
import {type EmissionFactor, useUpdateFactorsMutation} from '../../api/generated';
import {Caption} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {FieldRow} from '../../components/form/FieldFrame';
import {FormScreen} from '../../components/form/FormScreen';
import {NumberField, TextField} from '../../components/form/TextField';
import {useDevice} from '../../device/DeviceServices';
import {createFormResolver} from '../../utils/formResolver';
import type {ScreenProps} from '../../utils/routes';
import {OfflineNotice} from '../syncStatus/OfflineNotice';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {useFormCompletion} from '../syncStatus/useFormCompletion';

const resolver = createFormResolver({schema: factorFormSchema, buildInput: buildFactorInput});

function FactorForm({factor}: {factor: EmissionFactor | undefined}): ReactElement {
  const {decimalSeparator} = useDevice();
  const [fetchFactors] = api.useLazyListFactorsQuery();
  const [updateFactors] = useUpdateFactorsMutation();
  const form = useForm({
    values: createFactorFormValues(factor, decimalSeparator),
    resetOptions: {keepDirtyValues: true},
    resolver,
  });
  const completeForm = useFormCompletion(form.formState.isDirty);
  const defaultFactor = factor && findDefaultFactor(factor.fuelType);

  async function saveFactor(input: FactorFormOutput): Promise<void> {
    // Another admin may have changed this fuel, or taken its name or identifier, since the last fetch.
    const {data, error, isSuccess} = await fetchFactors();
    if (!isSuccess) {
      return showFailureToast(error ?? {});
    }
    const latestFactor = data.factors.find(({fuelType}) => fuelType === factor?.fuelType);
    if (latestFactor?.version !== factor?.version) {
      return showFailureToast({code: 'version_conflict'});
    }
    const existingFuelTypes = data.factors.map(({fuelType}) => fuelType);
    const fuelType = factor?.fuelType ?? deriveFuelType(input.name, existingFuelTypes);
    if (isFuelNameTaken(data.factors, {...input, fuelType})) {
      return form.setError('name', {message: 'Another fuel has this name'}, {shouldFocus: true});
    }
    const factorTableInput = {factors: [{...input, fuelType}]};
    completeForm(await updateFactors({factorTableInput}), factor ? 'Fuel saved' : 'Fuel added');
  }

  return (
    <FormScreen
      form={form}
      title={factor?.name ?? 'New fuel'}
      subtitle="Emission factors"
      footer={<Button label="Save fuel" onPress={form.handleSubmit(saveFactor)} />}>
      <OfflineNotice />
      <Card>
        <TextField name="name" label="Fuel name" autoCorrect={false} />
        <NumberField
          name="co2Factor"
          label="CO₂ factor"
          unit="t CO₂ per t fuel"
          hint={defaultFactor && `IMO default: ${formatCo2Factor(defaultFactor.co2Factor)}`}
        />
      </Card>
      <Card>
        <CardHeader title="Methane and nitrous oxide" />
        <FieldRow>
          <NumberField name="ch4Factor" label="CH₄ factor" unit="t/t" />
          <NumberField name="n2oFactor" label="N₂O factor" unit="t/t" />
        </FieldRow>
        <Caption>Tonnes of gas per tonne of fuel. They count for EU ETS only.</Caption>
      </Card>
      <Notice
        message={
          factor
            ? RECALCULATION_NOTE
            : 'Next, add the fuel to each vessel that burns it. A fuel can be renamed, but not deleted.'
        }
      />
      {factor && <FactorVersions factor={factor} />}
    </FormScreen>
  );
}

export function EmissionFactorFormScreen({route}: ScreenProps<'EmissionFactorForm'>): ReactElement {
  const {data: factorTable, error} = useFactorTable();
  if (!factorTable) {
    return <PlaceholderScreen isModal title="Emission factors" error={error} />;
  }
  const factor = factorTable.factors.find(({fuelType}) => fuelType === route.params.fuelType);
  return factor?.lockedYears.length ? (
    <LockedFactor factor={factor} />
  ) : (
    <FactorForm factor={factor} />
  );
}
