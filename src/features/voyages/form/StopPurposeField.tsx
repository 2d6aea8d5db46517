import {type ReactElement, useEffect, useRef} from 'react';
import {useFormContext} from 'react-hook-form';

import type {VoyageFormValues} from './voyageFormValues';
import {getCurrentTime} from '../../../../core/common/time';
import type {ShipType} from '../../../../core/vessel/vesselSchemas';
import {isListedTranshipmentPort} from '../../../../core/voyage/portRules';
import type {Port} from '../../../../core/voyage/voyageSchemas';
import {Notice} from '../../../components/Notice';
import {RadioField} from '../../../components/form/RadioField';

const PORT_OF_CALL_OPTION = {
  value: true,
  label: 'Cargo or passengers',
  description: 'A port of call, which ends the voyage for EU ETS.',
};
const TECHNICAL_STOP_OPTION = {
  value: false,
  label: 'Bunkers, stores, crew, repair or shelter only',
  description: 'No port of call. The next port decides the EU ETS share.',
};
const TRANSHIPMENT_OPTION = {...TECHNICAL_STOP_OPTION, label: 'Listed transhipment port'};

interface StopPurposeFieldProps {
  name: 'isArrivalPortOfCall' | 'isPreviousArrivalPortOfCall';
  port: Port;
  arrivalTime: string | null;
  shipType: ShipType;
}

/** Asks whether the stop at `port` is a port of call. Another country starts again from the default. */
export function StopPurposeField({
  name,
  port,
  arrivalTime,
  shipType,
}: StopPurposeFieldProps): ReactElement | null {
  const {setValue} = useFormContext<VoyageFormValues>();
  const isTranshipment =
    shipType === 'container' && isListedTranshipmentPort(port, arrivalTime ?? getCurrentTime());

  const stopKey = `${port.countryCode} ${isTranshipment}`;
  const answeredStopKeyRef = useRef(stopKey);
  useEffect(() => {
    if (stopKey !== answeredStopKeyRef.current) {
      answeredStopKeyRef.current = stopKey;
      setValue(name, !isTranshipment);
    }
  }, [stopKey, isTranshipment, name, setValue]);

  if (port.name.trim() === '' || port.countryCode === '') {
    return null;
  }
  return (
    <>
      <RadioField
        name={name}
        label={`Purpose of the stop in ${port.name.trim()}`}
        options={[
          PORT_OF_CALL_OPTION,
          isTranshipment ? TRANSHIPMENT_OPTION : TECHNICAL_STOP_OPTION,
        ]}
      />
      {isTranshipment && (
        <Notice message="The EU lists this port for container transhipment, so a container ship’s stop here is no port of call." />
      )}
    </>
  );
}
