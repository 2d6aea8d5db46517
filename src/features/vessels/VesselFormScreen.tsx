import {type ReactElement, useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';

import {DcsParticularsCard} from './DcsParticularsCard';
import {VesselFuelsCard} from './VesselFuelsCard';
import {VesselRemovalActions} from './VesselRemovalActions';
import {
  buildVesselInput,
  buildVesselPatch,
  createVesselFormValues,
  type VesselFormValues,
} from './vesselFormValues';
import {SHIP_TYPES, type VesselInput, vesselInputSchema} from '../../../core/vessel/vesselSchemas';
import {useFactorTable, useVessels} from '../../api/cachedQueries';
import {describeFailure, showFailureToast} from '../../api/failureMessages';
import {
  type EmissionFactor,
  useCreateVesselMutation,
  useUpdateVesselMutation,
  type Vessel,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {buildOptions} from '../../components/OptionSheet';
import {CountryField} from '../../components/form/CountryField';
import {FieldRow} from '../../components/form/FieldFrame';
import {FormScreen} from '../../components/form/FormScreen';
import {SelectField} from '../../components/form/SelectField';
import {NumberField, TextField} from '../../components/form/TextField';
import {useDiscardGuard} from '../../components/form/useDiscardGuard';
import {useDevice} from '../../device/DeviceServices';
import {useSync} from '../../sync/SyncContext';
import {createFormResolver} from '../../utils/formResolver';
import {SHIP_TYPE_LABELS} from '../../utils/labels';
import {type ScreenProps, useRootNavigation} from '../../utils/routes';
import {PhotoField} from '../photos/PhotoField';
import {useUnsavedPhotoRemoval} from '../photos/useUnsavedPhotoRemoval';
import {OfflineNotice} from '../syncStatus/OfflineNotice';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {confirmStored} from '../syncStatus/storageFailure';

const SHIP_TYPE_OPTIONS = buildOptions(SHIP_TYPES, SHIP_TYPE_LABELS);

interface VesselFormProps {
  vessel: Vessel | undefined;
  factors: EmissionFactor[];
}

function VesselForm({vessel, factors}: VesselFormProps): ReactElement {
  const navigation = useRootNavigation();
  const {decimalSeparator, playSuccessHaptic} = useDevice();
  const {queue} = useSync();
  const [createVessel] = useCreateVesselMutation();
  const [updateVessel] = useUpdateVesselMutation();
  const form = useForm({
    defaultValues: createVesselFormValues(vessel, decimalSeparator),
    resolver: createFormResolver<VesselFormValues, VesselInput>({
      schema: vesselInputSchema,
      buildInput: values => buildVesselInput(values, decimalSeparator),
    }),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const [initialVessel] = useState(vessel);

  const deleteUnsavedPhotos = useUnsavedPhotoRemoval();
  const {getValues} = form;
  useEffect(
    () => () => {
      deleteUnsavedPhotos(getValues('photoIds'));
    },
    [deleteUnsavedPhotos, getValues],
  );

  async function saveVessel(input: VesselInput): Promise<void> {
    const {data: savedVessel, error} = await (initialVessel
      ? updateVessel({id: initialVessel.id, vesselPatch: buildVesselPatch(initialVessel, input)})
      : createVessel({vesselInput: input}));
    if (error?.code === 'duplicate_imo_number') {
      form.setError('imoNumber', {message: describeFailure(error).message}, {shouldFocus: true});
    } else if (error) {
      showFailureToast(error);
    } else {
      await confirmStored(queue.saveVesselPhoto(savedVessel.id, savedVessel.photoId));
      playSuccessHaptic();
      releaseGuard();
      // The user may have closed the form while the request was in flight.
      if (navigation.isFocused()) {
        navigation.popTo('VesselDetail', {vesselId: savedVessel.id}, {merge: true});
      }
    }
  }

  function returnToFleet(): void {
    releaseGuard();
    navigation.popToTop();
  }

  return (
    <FormScreen
      form={form}
      title={vessel ? 'Edit vessel' : 'New vessel'}
      subtitle={vessel?.name}
      footer={<Button label="Save vessel" onPress={form.handleSubmit(saveVessel)} />}>
      <OfflineNotice />
      <Card>
        <TextField name="name" label="Vessel name" autoCapitalize="words" autoCorrect={false} />
        <TextField name="imoNumber" label="IMO number" inputMode="numeric" placeholder="7 digits" />
        <SelectField name="shipType" label="Ship type" options={SHIP_TYPE_OPTIONS} />
        <FieldRow>
          <NumberField name="deadweightTonnes" label="Deadweight" unit="t" />
          <NumberField name="grossTonnage" label="Gross tonnage" unit="GT" />
        </FieldRow>
        <CountryField name="flagCountryCode" label="Flag" />
        <NumberField name="buildYear" label="Build year" inputMode="numeric" />
      </Card>
      <VesselFuelsCard factors={factors} />
      <Card>
        <CardHeader title="Photo" />
        <PhotoField name="photoIds" maxCount={1} />
      </Card>
      <DcsParticularsCard />
      {vessel && <VesselRemovalActions vessel={vessel} onDone={returnToFleet} />}
    </FormScreen>
  );
}

export function VesselFormScreen({route}: ScreenProps<'VesselForm'>): ReactElement {
  const {vesselId} = route.params;
  const vessel = useVessels().data?.find(({id}) => id === vesselId);
  const {data: factorTable, error} = useFactorTable();
  if (vesselId && !vessel) {
    return <PlaceholderScreen isModal title="Vessel" error={{code: 'not_found'}} />;
  }
  if (!factorTable) {
    return <PlaceholderScreen isModal title="Vessel" error={error} />;
  }
  return <VesselForm vessel={vessel} factors={factorTable.factors} />;
}
