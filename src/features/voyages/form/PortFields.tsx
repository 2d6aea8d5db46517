import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import type {VoyageFormValues} from './voyageFormValues';
import {isEuEeaCountry} from '../../../../core/voyage/portRules';
import type {Port, VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import {Row} from '../../../components/Layout';
import {PillButton} from '../../../components/PillButton';
import {CheckboxField} from '../../../components/form/CheckboxField';
import {CountryField} from '../../../components/form/CountryField';
import {TextField} from '../../../components/form/TextField';
import {matchesSearch} from '../../../utils/textSearch';

const MAX_SUGGESTION_COUNT = 4;

/** Returns ports of `voyages` (newest first) that match what is typed, until one is chosen. */
function suggestPorts(
  voyages: readonly VoyageRecord[],
  typedPort: Port,
  oppositePort: Port,
): Port[] {
  const portsByKey = new Map<string, Port>();
  for (const port of voyages.flatMap(voyage => [voyage.arrivalPort, voyage.departurePort])) {
    const key = `${port?.countryCode} ${port?.name}`;
    if (port && !portsByKey.has(key)) {
      portsByKey.set(key, port);
    }
  }
  if (portsByKey.has(`${typedPort.countryCode} ${typedPort.name}`)) {
    return [];
  }
  return [...portsByKey.values()]
    .filter(port => port.name !== oppositePort.name && matchesSearch(port.name, typedPort.name))
    .slice(0, MAX_SUGGESTION_COUNT);
}

interface PortFieldsProps {
  name: 'departurePort' | 'arrivalPort';
  voyages: readonly VoyageRecord[];
}

export function PortFields({name, voyages}: PortFieldsProps): ReactElement {
  const {setValue, formState} = useFormContext<VoyageFormValues>();
  const oppositeName = name === 'departurePort' ? 'arrivalPort' : 'departurePort';
  const [port, oppositePort] = useWatch<VoyageFormValues, [typeof name, typeof name]>({
    name: [name, oppositeName],
  });
  const suggestions = suggestPorts(voyages, port, oppositePort);
  const prefix = name === 'departurePort' ? 'Departure' : 'Arrival';
  const options = {shouldDirty: true, shouldValidate: formState.isSubmitted};

  return (
    <>
      <TextField
        name={`${name}.name`}
        label={`${prefix} port`}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Row canWrap rowGap={0}>
          {suggestions.map(suggestion => (
            <PillButton
              key={`${suggestion.countryCode} ${suggestion.name}`}
              icon={MapPin}
              label={suggestion.name}
              accessibilityLabel={`Use ${suggestion.name} as ${prefix.toLowerCase()} port`}
              onPress={() => setValue(name, suggestion, options)}
            />
          ))}
        </Row>
      )}
      <CountryField
        name={`${name}.countryCode`}
        label={`${prefix} country`}
        onChange={countryCode => setValue(`${name}.isEuPort`, isEuEeaCountry(countryCode))}
      />
      <CheckboxField name={`${name}.isEuPort`} label={`${prefix} port is in the EU/EEA`} />
    </>
  );
}
