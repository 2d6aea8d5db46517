import type {Port} from './voyageSchemas.ts';
import {isBefore} from '../common/time.ts';

const EU_MEMBER_STATES =
  'AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE';
const OTHER_EEA_STATES = 'NO IS LI';
/** Åland and the outermost regions that have a country code of their own. */
const EU_TERRITORIES = 'AX GP GF MQ YT RE MF';

const EU_EEA_COUNTRY_CODES = new Set(
  [EU_MEMBER_STATES, OTHER_EEA_STATES, EU_TERRITORIES].flatMap(codes => codes.split(' ')),
);

/** Returns the default of a port's EU/EEA flag under Directive 2003/87/EC. */
export function isEuEeaCountry(countryCode: string): boolean {
  return EU_EEA_COUNTRY_CODES.has(countryCode);
}

/** Neighbouring container transhipment ports: Directive 2003/87/EC, article 3ga(2). */
const TRANSHIPMENT_PORTS = [
  {countryCode: 'MA', namePattern: /t[aá]ngi?ers?\W*m[eé]d/i, listedFrom: '2024-01-01T00:00:00Z'},
  {
    countryCode: 'EG',
    namePattern: /east\W*port\W*sa[iï]d|port\W*sa[iï]d\W*east/i,
    listedFrom: '2024-01-01T00:00:00Z',
  },
  {countryCode: 'EG', namePattern: /abo?u\W*[qk]ir/i, listedFrom: '2026-12-10T00:00:00Z'},
  {countryCode: 'EG', namePattern: /damiett[ae]|dumyat/i, listedFrom: '2026-12-10T00:00:00Z'},
];

/** A container ship's stop at a listed port is no port of call. */
export function isListedTranshipmentPort(
  port: Pick<Port, 'name' | 'countryCode'>,
  arrivalTime: string,
): boolean {
  return TRANSHIPMENT_PORTS.some(
    ({countryCode, namePattern, listedFrom}) =>
      port.countryCode === countryCode &&
      namePattern.test(port.name) &&
      !isBefore(arrivalTime, listedFrom),
  );
}
