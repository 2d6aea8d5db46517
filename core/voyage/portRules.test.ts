import {isEuEeaCountry, isListedTranshipmentPort} from './portRules.ts';

describe('isEuEeaCountry', () => {
  it('includes the EU, the EEA, Åland and the outermost regions', () => {
    const countryCodes = `AT AX BE BG CY CZ DE DK EE ES FI FR GF GP GR HR HU IE IS IT
      LI LT LU LV MF MQ MT NL NO PL PT RE RO SE SI SK YT`.split(/\s+/);

    expect(countryCodes.filter(isEuEeaCountry)).toEqual(countryCodes);
  });

  it.each(['GB', 'GI', 'FO', 'GL', 'SJ', 'SX', 'CH', 'TR', ''])('excludes %j', countryCode => {
    expect(isEuEeaCountry(countryCode)).toBe(false);
  });
});

describe('isListedTranshipmentPort', () => {
  it.each([
    ['Tanger Med', 'MA', true],
    ['TANGIER-MED 2', 'MA', true],
    ['Tanger Méditerranée', 'MA', true],
    ['Tanger Ville', 'MA', false],
    ['East Port Said', 'EG', true],
    ['Port Said (East)', 'EG', true],
    ['Port-Saïd East', 'EG', true],
    ['Port Said', 'EG', false],
    ['Abu Qir', 'EG', true],
    ['Aboukir', 'EG', true],
    ['Damietta', 'EG', true],
    ['Dumyat', 'EG', true],
    ['Damietta', 'US', false],
  ])('for %s (%s) in 2027 returns %s', (name, countryCode, expected) => {
    expect(isListedTranshipmentPort({name, countryCode}, '2027-01-01T00:00:00Z')).toBe(expected);
  });

  it.each([
    ['2026-12-09T23:59:00Z', false],
    ['2026-12-10T00:00:00Z', true],
  ])('for Damietta at %s returns %s', (time, expected) => {
    expect(isListedTranshipmentPort({name: 'Damietta', countryCode: 'EG'}, time)).toBe(expected);
  });
});
