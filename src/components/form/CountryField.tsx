import type {ReactElement} from 'react';

import {SelectField} from './SelectField';
import type {FieldProps} from './useField';
import {listCountries} from '../../utils/countries';

const COUNTRY_OPTIONS = listCountries().map(({code, name, aliases}) => ({
  value: code,
  label: name,
  keywords: [code, ...aliases].join(' '),
}));

/** Its form value is an ISO 3166-1 alpha-2 code. */
export function CountryField(
  props: FieldProps & {onChange?: (countryCode: string) => void},
): ReactElement {
  return <SelectField {...props} options={COUNTRY_OPTIONS} />;
}
