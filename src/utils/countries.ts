import {getName, getNames, registerLocale} from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';

import {sortByName} from './nameOrder';

registerLocale(englishNames);

export function getCountryName(countryCode: string): string {
  return getName(countryCode, 'en') ?? countryCode;
}

export interface Country {
  code: string;
  name: string;
  /** Other names that people search for, such as "UK". */
  aliases: string[];
}

export function listCountries(): Country[] {
  const entries = Object.entries(getNames('en', {select: 'all'}));
  return sortByName(entries.map(([code, [name = code, ...aliases]]) => ({code, name, aliases})));
}
