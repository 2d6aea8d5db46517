import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import type {VoyageFormValues} from './voyageFormValues';
import {getCurrentTime} from '../../../../core/common/time';
import type {ShipType} from '../../../../core/vessel/vesselSchemas';
import {isListedTranshipmentPort} from '../../../../core/voyage/portRules';
import {ETS_EXEMPTIONS} from '../../../../core/voyage/voyageSchemas';
import {TextButton} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {buildOptions} from '../../../components/OptionSheet';
import {RadioField} from '../../../components/form/RadioField';
import {SelectField} from '../../../components/form/SelectField';
import {ETS_EXEMPTION_LABELS} from '../../../utils/labels';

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
const EXEMPTION_OPTIONS = [
  {value: null, label: 'None'},
  ...buildOptions(ETS_EXEMPTIONS, ETS_EXEMPTION_LABELS),
];

/** The purpose of the stop at the arrival port and, on request, the voyage's exemption. */
export function EtsFields({shipType}: {shipType: ShipType}): ReactElement {
  const {setValue, getValues} = useFormContext<VoyageFormValues>();
  const [port, arrivalTime] = useWatch<VoyageFormValues, ['arrivalPort', 'arrivalTime']>({
    name: ['arrivalPort', 'arrivalTime'],
  });
  const [hasExemptionField, setHasExemptionField] = useState(getValues('etsExemption') !== null);
  const isTranshipment =
    shipType === 'container' && isListedTranshipmentPort(port, arrivalTime ?? getCurrentTime());

  const wasTranshipmentRef = useRef(isTranshipment);
  useEffect(() => {
    if (isTranshipment !== wasTranshipmentRef.current) {
      wasTranshipmentRef.current = isTranshipment;
      setValue('isArrivalPortOfCall', !isTranshipment);
    }
  }, [isTranshipment, setValue]);

  return (
    <>
      {port.name.trim() !== '' && (
        <RadioField
          name="isArrivalPortOfCall"
          label="Purpose of the stop"
          options={[
            PORT_OF_CALL_OPTION,
            isTranshipment ? TRANSHIPMENT_OPTION : TECHNICAL_STOP_OPTION,
          ]}
        />
      )}
      {isTranshipment && (
        <Notice message="The EU lists this port for container transhipment, so a container ship’s stop here is no port of call." />
      )}
      {hasExemptionField ? (
        <SelectField
          name="etsExemption"
          label="EU ETS exemption"
          hint="An exempt voyage and the port stays at both its ends count at 0 %."
          options={EXEMPTION_OPTIONS}
        />
      ) : (
        <TextButton
          icon={Plus}
          label="EU ETS exemption"
          onPress={() => setHasExemptionField(true)}
        />
      )}
    </>
  );
}
