import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {EtsFields} from './EtsFields';
import {PortFields} from './PortFields';
import {findEarlierOpenVoyage, type VoyageFormValues} from './voyageFormValues';
import type {ShipType} from '../../../../core/vessel/vesselSchemas';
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

export function EarlierVoyageCard({voyages}: VoyageCardProps): ReactElement | null {
  const [id, departureTime] = useWatch<VoyageFormValues, ['id', 'departureTime']>({
    name: ['id', 'departureTime'],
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
        message="Set its arrival, and it is closed at the departure port below."
      />
      <DateTimeField name="previousArrivalTime" label="Previous arrival" />
    </Card>
  );
}

export function DepartureCard({voyages}: VoyageCardProps): ReactElement {
  return (
    <Card>
      <CardHeader title="Departure" />
      <DateTimeField name="departureTime" label="Departure time" />
      <PortFields name="departurePort" voyages={voyages} />
    </Card>
  );
}

export function ArrivalCard(props: VoyageCardProps & {shipType: ShipType}): ReactElement {
  const {setValue, clearErrors} = useFormContext<VoyageFormValues>();
  const hasArrived = useWatch<VoyageFormValues, 'arrivalTime'>({name: 'arrivalTime'}) !== null;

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
      <EtsFields shipType={props.shipType} />
    </Card>
  );
}
