import {beforeEach, describe, expect, it} from 'vitest';

import {expectError, expectFieldError} from './support/assertions.ts';
import {addVessel, buildVesselInput, createFleet, getBody} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../core/cii/defaultCiiReference.ts';
import {getCurrentTime, getUtcYear} from '../../core/common/time.ts';
import {PORTS} from '../../core/testing/builders.ts';

const server = useTestServer();
let fleet, admin, vesselPath;

beforeEach(async () => {
  fleet = await createFleet(server);
  admin = fleet.admin;
  vesselPath = `/vessels/${fleet.vesselId}`;
});

const listVessels = () => getBody(admin.get('/vessels'));

describe('the vessel list', () => {
  it('shows a new vessel with no rating, voyage or report', async () => {
    expect(await listVessels()).toEqual([
      {
        ...buildVesselInput(),
        id: fleet.vesselId,
        photoId: null,
        isArchived: false,
        ciiRating: null,
        currentVoyage: null,
        latestReportTime: null,
        latestReportStatus: null,
        firstDataYear: null,
        lockedYears: [],
      },
    ]);
  });

  it('is sorted by name without regard to letter case', async () => {
    await addVessel(admin, {name: 'aurora', imoNumber: '9456783'});

    expect(await listVessels()).toMatchObject([{name: 'aurora'}, {name: 'Northern Tern'}]);
  });

  it('shows the latest voyage', async () => {
    const {id, departureTime} = await fleet.addVoyage({arrivalPort: null});
    await fleet.addVoyage({
      departureTime: '2026-01-01T00:00:00Z',
      arrivalTime: '2026-01-20T00:00:00Z',
    });

    const [{currentVoyage}] = await listVessels();

    expect(currentVoyage).toEqual({
      id,
      departurePort: PORTS.rotterdam,
      departureTime,
      arrivalPort: null,
      arrivalTime: null,
    });
  });

  it('shows the latest report', async () => {
    await fleet.addVoyage();
    await fleet.addReport({reportTime: '2026-03-05T12:00:00Z', status: 'at_anchor'});
    await fleet.addReport({reportTime: '2026-03-04T12:00:00Z'});

    expect(await listVessels()).toMatchObject([
      {latestReportTime: '2026-03-05T12:00:00.000Z', latestReportStatus: 'at_anchor'},
    ]);
  });

  it('shows the earlier report after the latest one is deleted', async () => {
    await fleet.addVoyage();
    await fleet.addReport({reportTime: '2026-03-04T12:00:00Z'});
    const {id} = await fleet.addReport({reportTime: '2026-03-05T12:00:00Z'});

    await admin.delete(`/noon-reports/${id}`);

    expect(await listVessels()).toMatchObject([{latestReportTime: '2026-03-04T12:00:00.000Z'}]);
  });

  it('shows no voyage after the only one is deleted', async () => {
    const {id} = await fleet.addVoyage();

    await admin.delete(`/voyages/${id}`);

    expect(await listVessels()).toMatchObject([{currentVoyage: null}]);
  });

  it('shows the first year with data and the locked years', async () => {
    await fleet.addVoyage({departureTime: '2024-05-01T00:00:00Z'});
    await fleet.addReport({reportTime: '2024-05-02T12:00:00Z'});
    await fleet.addReport();
    await fleet.lockYear(2025);
    await fleet.lockYear(2024);

    expect(await listVessels()).toMatchObject([{firstDataYear: 2024, lockedYears: [2024, 2025]}]);
  });

  it('shows the rating of the current year', async () => {
    const reportTime = getCurrentTime();
    const row = {
      ...DEFAULT_CII_REFERENCE_ROWS[0],
      reductionPercentByYear: {[getUtcYear(reportTime)]: 0},
    };
    await admin.put('/cii-reference', {rows: [row]}).expect(200);
    await fleet.addVoyage();
    await fleet.addReport({reportTime});

    expect(await listVessels()).toMatchObject([{ciiRating: 'A'}]);
  });

  it('includes an archived vessel', async () => {
    await admin.patch(vesselPath, {isArchived: true}).expect(200);

    expect(await listVessels()).toMatchObject([{isArchived: true}]);
  });
});

describe('saving a vessel', () => {
  it('normalizes the IMO number', async () => {
    const vessel = await getBody(
      admin.post('/vessels', buildVesselInput({imoNumber: 'imo 945 6783'})),
      201,
    );

    expect(vessel.imoNumber).toBe('9456783');
  });

  it.each([
    [{imoNumber: '9074728'}, 'imoNumber', 'invalid_check_digit'],
    [{name: 'A\0B'}, 'name', 'invalid_character'],
    [{grossTonnage: 0}, 'grossTonnage', 'too_small'],
    [{fuelTypes: ['HFO', 'COAL']}, 'fuelTypes.1', 'unknown_fuel_type'],
  ])('refuses %j', async (fields, path, code) => {
    await expectFieldError(admin.post('/vessels', buildVesselInput(fields)), path, code);
    await expectFieldError(admin.patch(vesselPath, fields), path, code);
  });

  it("refuses the IMO number of another of the company's vessels", async () => {
    await expectError(admin.post('/vessels', buildVesselInput()), 409, 'duplicate_imo_number');
  });

  it('changes only the fields of the patch', async () => {
    const before = await getBody(admin.patch(vesselPath, {iceClass: 'ia', netTonnage: 27_000.5}));

    const after = await getBody(admin.patch(vesselPath, {iceClass: null}));

    expect(after).toEqual({...before, iceClass: null, netTonnage: 27_000.5});
  });
});

describe('deleting a vessel', () => {
  it('also deletes its voyages', async () => {
    const voyage = await fleet.addVoyage();

    await admin.delete(vesselPath).expect(204);

    await expectError(admin.get(`/voyages/${voyage.id}`), 404, 'not_found');
  });

  it('removes it from members and invites', async () => {
    const officer = await fleet.addMember('officer');
    await fleet.createInvite('officer');

    await admin.delete(vesselPath).expect(204);

    expect((await getBody(officer.get('/me'))).membership.vesselIds).toEqual([]);
    expect(await getBody(admin.get('/invites'))).toMatchObject([{vesselIds: []}]);
  });

  it('is refused while it has reports', async () => {
    await fleet.addVoyage();
    await fleet.addReport();

    await expectError(admin.delete(vesselPath), 409, 'has_reports');
  });

  it('works after its last report was deleted', async () => {
    await fleet.addVoyage();
    await admin.delete(`/noon-reports/${(await fleet.addReport()).id}`).expect(204);

    await admin.delete(vesselPath).expect(204);
  });

  it('is refused while it has a locked year', async () => {
    await fleet.lockYear(2025);

    await expectError(admin.delete(vesselPath), 423, 'period_locked', {lockedYears: [2025]});
  });
});
