import {getName, getNames, registerLocale} from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';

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
  return Object.entries(getNames('en', {select: 'all'}))
    .map(([code, [name = code, ...aliases]]) => ({code, name, aliases}))
    .sort((left, right) => left.name.localeCompare(right.name));
}
