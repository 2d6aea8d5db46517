import {randomUUID} from 'node:crypto';
import {beforeAll, expect, it} from 'vitest';

import {
  addVessel,
  buildVesselInput,
  createFleet,
  createFleetAtSea,
  uploadPhoto,
} from './support/fleet.ts';
import {findResponseSchema, OPERATIONS} from './support/openapi.ts';
import {useTestServer} from './support/test-server.ts';
import {
  AUTHORIZATION_QUERY,
  buildAccount,
  createClient,
  PASSWORD,
  signUp,
} from './support/users.ts';
import {addHours} from '../../core/common/time.ts';
import {createImoNumber} from '../dev/demo-fleet/demo-vessels.ts';

const server = useTestServer();
let fleet,
  callers,
  report,
  serialNumber = 0;
const photoId = randomUUID();

const CALLER_FACTORIES = {
  noToken: () => createClient(server),
  noCompany: () => signUp(server),
  viewer: () => fleet.addMember('viewer'),
  unassignedOfficer: () => fleet.addMember('officer', []),
  assignedOfficer: () => fleet.addMember('officer'),
  admin: () => fleet.addMember('admin'),
  otherCompanyAdmin: async () => (await createFleet(server)).addMember('admin'),
};

/** These end the caller's session or change its membership, so each call gets a new caller. */
const CALLER_CHANGING_OPERATIONS = [
  'deleteAccount',
  'deleteSession',
  'createCompany',
  'redeemInvite',
];

function createUniqueFields() {
  const time = addHours('2025-01-01T00:00:00Z', ++serialNumber);
  return {
    imoNumber: createImoNumber(800_000 + serialNumber),
    departureTime: time,
    arrivalTime: addHours(time, 1),
    reportTime: addHours(time, 365 * 24),
  };
}

const addVesselPath = async () =>
  `/vessels/${(await addVessel(fleet.admin, createUniqueFields())).vesselId}`;
const addVoyagePath = async () => `/voyages/${(await fleet.addVoyage(createUniqueFields())).id}`;
const addReportPath = async () =>
  `/noon-reports/${(await fleet.addReport(createUniqueFields(), callers.assignedOfficer)).id}`;
const addMemberPath = async () => `/members/${(await fleet.addMember('viewer')).userId}`;
const requestPage = page => caller => caller.get(`/auth/${page}`).query(AUTHORIZATION_QUERY);
const requestPath = path => caller => caller.get(path).query({vessel: fleet.vesselId, year: 2026});
const postForm = (caller, page, form) =>
  caller.post(`/auth/${page}`).query(AUTHORIZATION_QUERY).type('form').send(form);

async function resetPassword(caller) {
  const member = await fleet.addMember('viewer');
  const {code} = await fleet.createResetCode(member);
  return postForm(caller, 'reset', {email: member.email, resetCode: code, password: PASSWORD});
}

// The statuses are in the order of CALLER_FACTORIES.
const ACCESS_TABLE = {
  getHealth: ['200 200 200 200 200 200 200', requestPath('/health')],
  showSignInPage: ['200 200 200 200 200 200 200', requestPage('sign-in')],
  showSignUpPage: ['200 200 200 200 200 200 200', requestPage('sign-up')],
  showResetPage: ['200 200 200 200 200 200 200', requestPage('reset')],
  signIn: [
    '303 303 303 303 303 303 303',
    caller => postForm(caller, 'sign-in', {email: fleet.admin.email, password: PASSWORD}),
  ],
  signUp: ['303 303 303 303 303 303 303', caller => postForm(caller, 'sign-up', buildAccount())],
  resetPassword: ['303 303 303 303 303 303 303', resetPassword],
  createSession: [
    '200 200 200 200 200 200 200',
    caller => postForm(caller, 'session', {grant_type: 'refresh_token', ...fleet.admin.tokens}),
  ],
  deleteSession: ['401 204 204 204 204 204 204', caller => caller.delete('/auth/session')],
  getProfile: ['401 200 200 200 200 200 200', requestPath('/me')],
  updateProfile: ['401 200 200 200 200 200 200', caller => caller.patch('/me', {rank: 'Master'})],
  deleteAccount: ['401 204 204 204 204 204 204', caller => caller.delete('/me')],
  changePassword: [
    '401 204 204 204 204 204 204',
    caller => caller.put('/me/password', {currentPassword: PASSWORD, newPassword: PASSWORD}),
  ],
  createCompany: ['401 201 403 403 403 403 403', caller => caller.post('/companies', {name: 'A'})],
  redeemInvite: [
    '401 200 403 403 403 403 403',
    async caller => caller.post('/invites/redeem', await fleet.createInvite('viewer')),
  ],
  listInvites: ['401 403 403 403 403 200 200', requestPath('/invites')],
  createInvite: ['401 403 403 403 403 201 201', caller => caller.post('/invites', {role: 'admin'})],
  deleteInvite: [
    '401 403 403 403 403 204 404',
    async caller => caller.delete(`/invites/${(await fleet.createInvite('viewer')).code}`),
  ],
  listMembers: ['401 403 403 403 403 200 200', requestPath('/members')],
  updateMember: [
    '401 403 403 403 403 200 404',
    async caller => caller.patch(await addMemberPath(), {role: 'admin'}),
  ],
  deleteMember: [
    '401 403 403 403 403 204 404',
    async caller => caller.delete(await addMemberPath()),
  ],
  createResetCode: [
    '401 403 403 403 403 201 404',
    caller => caller.post(`/members/${callers.viewer.userId}/reset-code`),
  ],
  listVessels: ['401 403 200 200 200 200 200', requestPath('/vessels')],
  getVessel: ['401 403 200 200 200 200 404', caller => caller.get(`/vessels/${fleet.vesselId}`)],
  createVessel: [
    '401 403 403 403 403 201 201',
    caller => caller.post('/vessels', buildVesselInput(createUniqueFields())),
  ],
  updateVessel: [
    '401 403 403 403 403 200 404',
    caller => caller.patch(`/vessels/${fleet.vesselId}`, {name: 'Renamed'}),
  ],
  deleteVessel: [
    '401 403 403 403 403 204 404',
    async caller => caller.delete(await addVesselPath()),
  ],
  listVoyages: ['401 403 200 200 200 200 404', requestPath('/voyages')],
  getVoyage: ['401 403 200 200 200 200 404', caller => caller.get(`/voyages/${fleet.voyage.id}`)],
  createVoyage: [
    '401 403 403 403 201 201 404',
    caller => fleet.postVoyage(createUniqueFields(), caller),
  ],
  updateVoyage: [
    '401 403 403 403 200 200 404',
    async caller => caller.patch(await addVoyagePath(), {version: 1, isArrivalPortOfCall: false}),
  ],
  deleteVoyage: [
    '401 403 403 403 204 204 404',
    async caller => caller.delete(await addVoyagePath()),
  ],
  listNoonReports: ['401 403 200 200 200 200 404', requestPath('/noon-reports')],
  getNoonReport: [
    '401 403 200 200 200 200 404',
    caller => caller.get(`/noon-reports/${report.id}`),
  ],
  createNoonReport: [
    '401 403 403 403 201 201 404',
    caller => fleet.postReport(createUniqueFields(), caller),
  ],
  updateNoonReport: [
    '401 403 403 403 200 200 404',
    async caller => caller.patch(await addReportPath(), {version: 1, distanceNm: 1}),
  ],
  deleteNoonReport: [
    '401 403 403 403 204 204 404',
    async caller => caller.delete(await addReportPath()),
  ],
  getCompliance: ['401 403 200 200 200 200 404', requestPath('/compliance')],
  getComplianceLog: ['401 403 200 200 200 200 404', requestPath('/compliance/log')],
  getFleetReport: ['401 403 200 403 403 200 200', requestPath('/fleet-report')],
  listLocks: ['401 403 200 200 200 200 200', requestPath('/locks')],
  setLock: [
    '401 403 403 403 403 200 404',
    caller => caller.put('/locks', {vesselId: fleet.vesselId, year: 2020, isLocked: true}),
  ],
  listFactors: ['401 403 200 200 200 200 200', requestPath('/factors')],
  listFactorVersions: ['401 403 200 200 200 200 200', requestPath('/factors/versions')],
  updateFactors: ['401 403 403 403 403 200 200', caller => caller.put('/factors', {factors: []})],
  getCiiReference: ['401 403 200 200 200 200 200', requestPath('/cii-reference')],
  listCiiReferenceVersions: ['401 403 200 200 200 200 200', requestPath('/cii-reference/versions')],
  updateCiiReference: [
    '401 403 403 403 403 200 200',
    caller => caller.put('/cii-reference', {rows: []}),
  ],
  listAuditEntries: ['401 403 403 403 403 200 200', caller => caller.get('/audit')],
  uploadMedia: ['401 403 403 201 201 201 201', caller => uploadPhoto(caller)],
  getMedia: ['401 403 200 200 200 200 404', caller => caller.get(`/media/${photoId}`)],
};

async function createCallers() {
  const entries = Object.entries(CALLER_FACTORIES).map(async ([name, createCaller]) => [
    name,
    await createCaller(),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function sendAsEachCaller(operationId) {
  const [, sendRequest] = ACCESS_TABLE[operationId];
  const senders = CALLER_CHANGING_OPERATIONS.includes(operationId)
    ? await createCallers()
    : callers;
  return Promise.all(Object.values(senders).map(caller => sendRequest(caller)));
}

const responsesByOperation = {};

beforeAll(async () => {
  fleet = await createFleetAtSea(server);
  callers = await createCallers();
  report = await fleet.addReport();
  await uploadPhoto(fleet.admin, photoId).expect(201);
  for (const operationId of Object.keys(ACCESS_TABLE)) {
    responsesByOperation[operationId] = await sendAsEachCaller(operationId);
  }
});

it('has a row for every operation in openapi.json', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(
    OPERATIONS.map(({operationId}) => operationId).sort(),
  );
});

it.each(Object.keys(ACCESS_TABLE))(
  '%s answers each kind of caller as its row says',
  operationId => {
    const statuses = responsesByOperation[operationId].map(response => response.status);

    expect(statuses.join(' ')).toBe(ACCESS_TABLE[operationId][0]);
  },
);

it.each(Object.keys(ACCESS_TABLE))(
  '%s answers with the bodies that openapi.json describes',
  operationId => {
    const issues = responsesByOperation[operationId].flatMap(
      ({status, body}) =>
        findResponseSchema(operationId, status)?.safeParse(body).error?.issues ?? [],
    );

    expect(issues).toEqual([]);
  },
);
