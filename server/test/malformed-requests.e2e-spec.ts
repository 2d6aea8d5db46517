import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, it} from 'vitest';

import {expectError} from './support/assertions.ts';
import {buildVesselInput, createFleet, uploadPhoto} from './support/fleet.ts';
import {OPERATIONS} from './support/openapi.ts';
import {createPopulatedFleet, hashCompanyRows} from './support/tables.ts';
import {useTestServer} from './support/test-server.ts';
import {AUTHORIZATION_QUERY, buildAccount, PASSWORD} from './support/users.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../core/cii/defaultCiiReference.ts';

const server = useTestServer();
const WRITE_OPERATIONS = OPERATIONS.filter(({method}) => method !== 'get');

const VALID_BODY_FACTORIES = {
  updateProfile: () => ({displayName: 'Kari', rank: 'Master'}),
  changePassword: () => ({currentPassword: 'incorrect', newPassword: PASSWORD}),
  createCompany: () => ({name: 'Tern Shipping'}),
  createInvite: ({vesselId}) => ({role: 'officer', vesselIds: [vesselId]}),
  redeemInvite: () => ({code: 'AAAAAAAA'}),
  updateMember: ({vesselId}) => ({role: 'officer', vesselIds: [vesselId]}),
  createVessel: () => buildVesselInput({imoNumber: '9456783', photoId: null, isArchived: false}),
  updateVessel: () => buildVesselInput({photoId: null, isArchived: false}),
  createVoyage: fleet =>
    fleet.buildVoyage({departureTime: '2025-01-01T00:00:00Z', arrivalTime: '2025-01-09T00:00:00Z'}),
  updateVoyage: fleet => fleet.getVoyage(fleet.voyage.id),
  createNoonReport: ({report}, runIndex) => ({
    ...report,
    id: randomUUID(),
    reportTime: new Date(Date.UTC(2026, 4, runIndex)).toISOString(),
  }),
  updateNoonReport: fleet => fleet.getReport(fleet.report.id),
  setLock: ({vesselId}) => ({vesselId, year: 2024, isLocked: false, reason: 'Correction'}),
  updateFactors: () => ({
    factors: [{fuelType: 'HFO', name: 'HFO', co2Factor: 3, ch4Factor: 0, n2oFactor: 0}],
  }),
  updateCiiReference: () => ({
    rows: [{...DEFAULT_CII_REFERENCE_ROWS[0], reductionPercentByYear: {2026: 11}}],
  }),
  uploadMedia: () => ({id: randomUUID()}),
  signIn: () => buildAccount(),
  signUp: () => buildAccount(),
  resetPassword: ({member}) => ({email: member.email, resetCode: 'AAAAAAAA', password: PASSWORD}),
  createSession: () => ({
    grant_type: 'authorization_code',
    code: 'a',
    code_verifier: 'a',
    redirect_uri: 'a',
  }),
};

const EXTREME_VALUES = [
  [undefined, null, true, {}, [], [[]], [null], Array(3000).fill('a')],
  [-1, 0, 0.0004, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ['', ' ', 'a\0b', 'a\ud800', 'x'.repeat(6000), "'; --", '1', 'NaN', randomUUID()],
  ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2026-02-30T12:00:00Z'],
].flat();

const valueArbitrary = fc.oneof(
  {weight: 4, arbitrary: fc.constantFrom(...EXTREME_VALUES)},
  fc.double(),
  fc.string({unit: 'binary'}),
  fc.jsonValue(),
);

function listPaths(value) {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];
}

function replaceValue(body, path, value) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

function sendBody(fleet, {method, path, requestBody}, body) {
  const ids = {
    vessels: fleet.vesselId,
    voyages: fleet.voyage.id,
    'noon-reports': fleet.report.id,
    members: fleet.member.userId,
  };
  const url = path.replace(/{\w+}/, ids[path.split('/')[1]]);
  if (requestBody.content['application/json']) {
    return fleet.admin[method](url, body);
  }
  const form = new URLSearchParams(
    Object.entries(body).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  return requestBody.content['multipart/form-data']
    ? uploadPhoto(fleet.admin, form.get('id'))
    : fleet.admin.post(url, form.toString()).query(AUTHORIZATION_QUERY);
}

// A rule between two fields reports on one of them.
const RELATED_FIELDS = {departureTime: 'arrivalTime', newPassword: 'currentPassword'};

function expectFieldIsNamed({code, fieldErrors}, [fieldName]) {
  if (code === 'validation_failed') {
    expect([fieldName, RELATED_FIELDS[fieldName]]).toContain(fieldErrors[0].path.split('.')[0]);
  }
}

it.each(WRITE_OPERATIONS.filter(({requestBody}) => requestBody))(
  '$operationId stores an extreme value, or refuses it by name and writes nothing',
  async operation => {
    const fleet = await createPopulatedFleet(server);
    let digest = await hashCompanyRows(fleet.companyId);
    let runIndex = 0;
    const property = fc.asyncProperty(
      fc.noBias(fc.nat()),
      valueArbitrary,
      async (pathIndex, value) => {
        const validBody = await VALID_BODY_FACTORIES[operation.operationId](fleet, ++runIndex);
        const paths = listPaths(validBody);
        const path = paths[pathIndex % paths.length];
        const previousDigest = digest;

        const {status, body} = await sendBody(
          fleet,
          operation,
          replaceValue(validBody, path, value),
        );

        digest = await hashCompanyRows(fleet.companyId);
        expect(status, path.join('.')).toBeLessThan(500);
        if (status >= 400) {
          expectFieldIsNamed(body, path);
          expect(digest).toBe(previousDigest);
        }
      },
    );

    await fc.assert(property, {seed: 2026, numRuns: 60, endOnFailure: true});
    await fleet.getCompliance(2026);
  },
);

describe('a malformed request', () => {
  let admin;

  beforeAll(async () => {
    admin = (await createFleet(server)).admin;
  });

  it.each(OPERATIONS.filter(({path}) => path.includes('{')))(
    'to $operationId gets an error for its path parameter',
    async ({method, path}) => {
      const request = admin[method](path.replace(/{\w+}/, 'a%00b'), {version: 1});

      await expectError(request, 400, 'validation_failed', {
        fieldErrors: [{path: /{(\w+)}/.exec(path)[1]}],
      });
    },
  );

  it.each(['{"name":', 'null', '[]', ''])('with the body %j gets validation_failed', async text => {
    await expectError(admin.post('/vessels').type('json').send(text), 400, 'validation_failed');
  });

  it('with an invalid percent-encoding gets validation_failed', async () => {
    await expectError(admin.get('/vessels/%FF'), 400, 'validation_failed');
  });

  it('with a body over 512 kB gets payload_too_large', async () => {
    await expectError(
      admin.post('/vessels', {name: 'x'.repeat(600_000)}),
      413,
      'payload_too_large',
    );
  });

  it('with an unknown charset gets unsupported_media_type', async () => {
    await expectError(
      admin.post('/vessels').type('application/json; charset=ebcdic').send('{}'),
      415,
      'unsupported_media_type',
    );
  });

  it('to an unknown route gets not_found', async () => {
    await expectError(admin.get('/unknown'), 404, 'not_found');
  });
});
