import {randomUUID} from 'node:crypto';
import sharp from 'sharp';

import {signUp} from './users.ts';
import {buildReport, buildVessel, buildVoyage} from '../../../core/testing/builders.ts';

export function buildVesselInput(overrides = {}) {
  return {...buildVessel(), fuelTypes: ['HFO', 'MDO_MGO'], ...overrides};
}

export function createImage(width = 40, height = 20) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}

export const PHOTO = await createImage().jpeg().toBuffer();

export function uploadPhoto(client, id = randomUUID(), file = PHOTO) {
  return client.post('/media').field('id', id).attach('file', file, 'photo.jpg');
}

/** Returns the body of `request`, which must answer with `status`. */
export async function getBody(request, status = 200) {
  return (await request.expect(status)).body;
}

/** Adds a vessel, and returns the requests that concern it. They default to the admin as sender. */
export async function addVessel(admin, overrides) {
  const {id: vesselId} = await getBody(admin.post('/vessels', buildVesselInput(overrides)), 201);
  let firstVoyageId;
  const vessel = {
    vesselId,
    buildVoyage: fields => buildVoyage({id: randomUUID(), vesselId, ...fields}),
    buildReport: fields =>
      buildReport({id: randomUUID(), vesselId, voyageId: firstVoyageId, ...fields}),
    postVoyage: (fields, client = admin) => client.post('/voyages', vessel.buildVoyage(fields)),
    postReport: (fields, client = admin) =>
      client.post('/noon-reports', vessel.buildReport(fields)),
    async addVoyage(fields, client) {
      const voyage = await getBody(vessel.postVoyage(fields, client), 201);
      firstVoyageId ??= voyage.id;
      return voyage;
    },
    addReport: (fields, client) => getBody(vessel.postReport(fields, client), 201),
    getVoyage: id => getBody(admin.get(`/voyages/${id}`)),
    getReport: id => getBody(admin.get(`/noon-reports/${id}`)),
    listVoyages: query => getBody(admin.get('/voyages').query({vessel: vesselId, ...query})),
    listReports: query => getBody(admin.get('/noon-reports').query({vessel: vesselId, ...query})),
    getCompliance: year => getBody(admin.get('/compliance').query({vessel: vesselId, year})),
    getLog: year => getBody(admin.get('/compliance/log').query({vessel: vesselId, year})),
    lockYear: year => getBody(admin.put('/locks', {vesselId, year, isLocked: true})),
    unlockYear: year =>
      getBody(admin.put('/locks', {vesselId, year, isLocked: false, reason: 'Correction'})),
  };
  return vessel;
}

/** Creates a company with its admin and one vessel. */
export async function createFleet(server) {
  const admin = await signUp(server, {displayName: 'Ada Admin'});
  const {membership} = await getBody(admin.post('/companies', {name: 'Tern Shipping'}), 201);
  const vessel = await addVessel(admin);
  const createInvite = (role, vesselIds = [vessel.vesselId], issuer = admin) =>
    getBody(issuer.post('/invites', {role, vesselIds}), 201);
  return {
    ...vessel,
    admin,
    companyId: membership.companyId,
    createInvite,
    async addMember(role, vesselIds) {
      const [member, {code}] = await Promise.all([signUp(server), createInvite(role, vesselIds)]);
      await member.post('/invites/redeem', {code}).expect(200);
      return member;
    },
    createResetCode: member => getBody(admin.post(`/members/${member.userId}/reset-code`), 201),
    getFleetReport: year => getBody(admin.get('/fleet-report').query({year})),
    listAudit: async (query = {}) => (await getBody(admin.get('/audit').query(query))).items,
  };
}

/** Creates a fleet whose vessel left Rotterdam for Houston on 1 December 2025. */
export async function createFleetAtSea(server) {
  const fleet = await createFleet(server);
  return {...fleet, voyage: await fleet.addVoyage({departureTime: '2025-12-01T00:00:00.000Z'})};
}
