import {
  countryCodeSchema,
  createQuantitySchema,
  createTextSchema,
  eventTimeSchema,
  idSchema,
} from './fieldSchemas.ts';
import {listIssues} from '../testing/listIssues.ts';

describe('createTextSchema', () => {
  const schema = createTextSchema(12);

  it('trims the text', () => {
    expect(schema.parse('  Tern\n')).toBe('Tern');
  });

  it.each(['Ålesund', '上海', '🚢🚢', '=1+1', '<b>A&B</b>'])('keeps %s unchanged', text => {
    expect(schema.parse(text)).toBe(text);
  });

  it.each([
    ['   ', 'too_small'],
    ['x'.repeat(13), 'too_big'],
    ['a\0b', 'invalid_character'],
    ['a\ud83d', 'invalid_character'],
    ['\udea2a', 'invalid_character'],
  ])('rejects %j with %s', (text, code) => {
    expect(listIssues(schema, text)).toEqual([code]);
  });
});

describe('createQuantitySchema', () => {
  const schema = createQuantitySchema(700);

  it('rounds to three decimals', () => {
    expect(schema.parse(12.34567)).toBe(12.346);
  });

  it.each([
    [-0.0001, 'too_small'],
    [700.0001, 'too_big'],
    [Number.MAX_VALUE, 'too_big'],
    [Infinity, 'invalid_type'],
    [NaN, 'invalid_type'],
    ['12', 'invalid_type'],
  ])('rejects %p with %s', (value, code) => {
    expect(listIssues(schema, value)).toEqual([code]);
  });
});

describe('idSchema', () => {
  it('converts a UUID to lower case', () => {
    const id = idSchema.parse('0B6F3C1E-5D4A-4E2B-9C7D-1A2B3C4D5E6F');

    expect(id).toBe('0b6f3c1e-5d4a-4e2b-9c7d-1a2b3c4d5e6f');
  });
});

describe('countryCodeSchema', () => {
  it('converts a code to upper case', () => {
    expect(countryCodeSchema.parse(' nl ')).toBe('NL');
  });

  it.each(['', 'N', 'NLD', '12'])('rejects %j', code => {
    expect(listIssues(countryCodeSchema, code)).toEqual(['invalid_format']);
  });
});

describe('eventTimeSchema', () => {
  beforeEach(() => jest.useFakeTimers({now: new Date('2026-06-01T12:00:00Z')}));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2026-03-02T12:00:00Z', '2026-03-02T12:00:00.000Z'],
    ['2026-03-02T12:00:00.123456789Z', '2026-03-02T12:00:00.123Z'],
    ['2026-01-01T05:00:00+08:00', '2025-12-31T21:00:00.000Z'],
    ['2025-12-31T22:00:00-03:30', '2026-01-01T01:30:00.000Z'],
    ['2026-03-02T12:30Z', '2026-03-02T12:30:00.000Z'],
    ['2026-03-02T12:30-01:00', '2026-03-02T13:30:00.000Z'],
    ['2024-02-29T00:00:00Z', '2024-02-29T00:00:00.000Z'],
    ['2000-01-01T00:00:00Z', '2000-01-01T00:00:00.000Z'],
    ['2026-06-01T13:00:00Z', '2026-06-01T13:00:00.000Z'],
  ])('normalizes %s to %s', (time, expectedTime) => {
    expect(eventTimeSchema.parse(time)).toBe(expectedTime);
  });

  it.each([
    ['2026-06-01T13:00:00.001Z', 'time_in_future'],
    ['2026-06-01T12:00:00-02:00', 'time_in_future'],
    ['9999-12-31T23:59:59-23:59', 'time_in_future'],
    ['1999-12-31T23:59:59Z', 'time_too_early'],
    ['0000-01-01T00:00:00+23:59', 'time_too_early'],
    ['2026-03-02T12:00:00', 'invalid_format'],
    ['2026-03-02', 'invalid_format'],
    ['2026-02-29T12:00:00Z', 'invalid_format'],
    ['2016-12-31T23:59:60Z', 'invalid_format'],
    ['2026-03-02T12:00:00+24:00', 'invalid_format'],
    ['2026-03-02T12:00:00+01:60', 'invalid_format'],
    ['+275761-01-01T00:00:00Z', 'invalid_format'],
    ['', 'invalid_format'],
  ])('rejects %j with %s', (time, code) => {
    expect(listIssues(eventTimeSchema, time)).toEqual([code]);
  });
});
