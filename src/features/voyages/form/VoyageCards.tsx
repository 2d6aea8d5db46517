import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {ExemptionField} from './ExemptionField';
import {PortFields} from './PortFields';
import {StopPurposeField} from './StopPurposeField';
import {EMPTY_PORT, findEarlierOpenVoyage, type VoyageFormValues} from './voyageFormValues';
import type {ShipType} from '../../../../core/vessel/vesselSchemas';
import {findVoyageForReport} from '../../../../core/voyage/voyageRules';
import type {VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import {Caption} from '../../../components/AppText';
import {TextButton} from '../../../components/Button';
import {Card, CardHeader} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {formatRoute} from '../../../utils/labels';

interface VoyageCardProps {
  /** The vessel's voyages, newest first. */
  voyages: readonly VoyageRecord[];
}

const EARLIER_VOYAGE_FIELDS = [
  'id',
  'departureTime',
  'departurePort',
  'previousArrivalTime',
] as const;
const ARRIVAL_FIELDS = ['arrivalPort', 'arrivalTime'] as const;

export function EarlierVoyageCard({
  voyages,
  shipType,
}: VoyageCardProps & {shipType: ShipType}): ReactElement | null {
  const [id, departureTime, port, arrivalTime] = useWatch<
    VoyageFormValues,
    typeof EARLIER_VOYAGE_FIELDS
  >({
    name: EARLIER_VOYAGE_FIELDS,
  });
  const earlierVoyage = findEarlierOpenVoyage({id, departureTime}, voyages);
  if (!earlierVoyage) {
    return null;
  }
  return (
    <Card>
      <Notice
        tone="warning"
        title={`The voyage “${formatRoute(earlierVoyage)}” is still open.`}
        message="Set its arrival, and it is closed at the departure port above."
      />
      <DateTimeField name="previousArrivalTime" label="Previous arrival" />
      <StopPurposeField
        name="isPreviousArrivalPortOfCall"
        port={port}
        arrivalTime={arrivalTime}
        shipType={shipType}
      />
    </Card>
  );
}

export function DepartureCard({voyages}: VoyageCardProps): ReactElement {
  const {getValues, setValue} = useFormContext<VoyageFormValues>();
  const departureTime = useWatch<VoyageFormValues, 'departureTime'>({name: 'departureTime'});

  /** A new voyage departs where the one before it arrived, until the user names another port. */
  function updatePrefilledPort(time: string): void {
    const isNew = !voyages.some(({id}) => id === getValues('id'));
    const prefilledName = findVoyageForReport(voyages, departureTime)?.arrivalPort?.name ?? '';
    if (isNew && getValues('departurePort.name') === prefilledName) {
      setValue('departurePort', findVoyageForReport(voyages, time)?.arrivalPort ?? EMPTY_PORT);
    }
  }

  return (
    <Card>
      <CardHeader title="Departure" />
      <DateTimeField name="departureTime" label="Departure time" onChange={updatePrefilledPort} />
      <PortFields name="departurePort" voyages={voyages} />
    </Card>
  );
}

export function ArrivalCard(props: VoyageCardProps & {shipType: ShipType}): ReactElement {
  const {setValue, clearErrors} = useFormContext<VoyageFormValues>();
  const [port, arrivalTime] = useWatch<VoyageFormValues, typeof ARRIVAL_FIELDS>({
    name: ARRIVAL_FIELDS,
  });
  const hasArrived = arrivalTime !== null;

  function clearArrivalTime(): void {
    setValue('arrivalTime', null, {shouldDirty: true});
    clearErrors(['arrivalTime', 'arrivalPort']);
  }

  return (
    <Card>
      <CardHeader title="Arrival">
        {!hasArrived && <Caption>Can be added later</Caption>}
      </CardHeader>
      <DateTimeField
        name="arrivalTime"
        label="Arrival time"
        placeholder="Not arrived yet"
        hint="An arrival time closes the voyage."
      />
      {hasArrived && <TextButton icon={X} label="Clear arrival time" onPress={clearArrivalTime} />}
      <PortFields name="arrivalPort" voyages={props.voyages} />
      <StopPurposeField
        name="isArrivalPortOfCall"
        port={port}
        arrivalTime={arrivalTime}
        shipType={props.shipType}
      />
      <ExemptionField />
    </Card>
  );
}
