import fc from 'fast-check';

import {
  companyInputSchema,
  inviteRedemptionSchema,
  passwordChangeSchema,
  profileInputSchema,
} from '../account/accountSchemas.ts';
import {ciiReferenceInputSchema} from '../cii/ciiReferenceSchemas.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../cii/defaultCiiReference.ts';
import {DEFAULT_EMISSION_FACTORS} from '../factors/defaultFactors.ts';
import {factorTableInputSchema} from '../factors/factorSchemas.ts';
import {noonReportInputSchema, noonReportPatchSchema} from '../noonReport/noonReportSchemas.ts';
import {assertProperty} from '../testing/arbitraries.ts';
import {buildReport, buildVessel, buildVoyage, generateId} from '../testing/builders.ts';
import {vesselInputSchema} from '../vessel/vesselSchemas.ts';
import {voyageInputSchema, voyagePatchSchema} from '../voyage/voyageSchemas.ts';

const fuelQuantities = [{fuelType: 'HFO', tonnes: 500}];
const report = buildReport({
  photoIds: [generateId()],
  remainingOnBoard: fuelQuantities,
  bunkerings: fuelQuantities,
});
const voyage = buildVoyage({arrivalTime: '2026-03-15T12:00:00Z'});

const replacementArbitrary = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.double(),
  fc.string({unit: 'binary'}),
  fc.date({noInvalidDate: true}).map(date => date.toISOString()),
  fc.stringMatching(/^\d{4}-[01]\d-[0-3]\dT[0-2]\d:[0-6]\d:[0-6]\d[+-][0-2]\d:[0-6]\d$/),
  fc.constantFrom<unknown[]>(undefined, null, '\0', [null], {length: 1e9}, {toString: null}),
  fc.constant({length: {toString: null, valueOf: null}}),
);

/** Returns one copy of `value` for each of its nodes, with `replacement` at that node. */
function listMutations(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) {
    return [replacement];
  }
  const childMutations = Object.entries(value).flatMap(([key, child]) =>
    listMutations(child, replacement).map(mutation =>
      Object.assign(Array.isArray(value) ? [...value] : {...value}, {[key]: mutation}),
    ),
  );
  return [replacement, ...childMutations];
}

describe.each([
  ['vesselInputSchema', vesselInputSchema, {...buildVessel(), fuelTypes: ['HFO']}],
  ['voyageInputSchema', voyageInputSchema, voyage],
  ['voyagePatchSchema', voyagePatchSchema, {...voyage, version: 1}],
  ['noonReportInputSchema', noonReportInputSchema, report],
  ['noonReportPatchSchema', noonReportPatchSchema, {...report, version: 1}],
  [
    'factorTableInputSchema',
    factorTableInputSchema,
    {factors: DEFAULT_EMISSION_FACTORS.slice(0, 2)},
  ],
  [
    'ciiReferenceInputSchema',
    ciiReferenceInputSchema,
    {rows: DEFAULT_CII_REFERENCE_ROWS.slice(0, 2)},
  ],
  ['companyInputSchema', companyInputSchema, {name: 'Tern Shipping'}],
  ['profileInputSchema', profileInputSchema, {displayName: 'Ana Costa', rank: 'Master'}],
  ['passwordChangeSchema', passwordChangeSchema, {currentPassword: 'a', newPassword: '12345678'}],
  ['inviteRedemptionSchema', inviteRedemptionSchema, {code: 'ABCD2345'}],
])('%s', (_name, schema, validInput) => {
  it('accepts a valid input', () => {
    expect(schema.safeParse(validInput).error).toBeUndefined();
  });

  it('never throws, whatever replaces a part of a valid input', () => {
    assertProperty(
      fc.property(replacementArbitrary, replacement => {
        const inputs = listMutations(validInput, replacement);

        expect(() => inputs.map(input => schema.safeParse(input).error?.issues)).not.toThrow();
      }),
    );
  });
});
