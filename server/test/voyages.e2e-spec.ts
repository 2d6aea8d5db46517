import {beforeEach, describe, expect, it} from 'vitest';

import {expectError, expectFieldError} from './support/assertions.ts';
import {createFleet, getBody} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';
import {buildConsumption, PORTS} from '../../core/testing/builders.ts';

const ARRIVAL_TIME = '2026-03-15T08:00:00.000Z';
const NEXT_DEPARTURE_TIME = '2026-03-18T08:00:00.000Z';
const server = useTestServer();
let fleet;

beforeEach(async () => {
  fleet = await createFleet(server);
});

const patchVoyage = ({id, version}, changes) =>
  fleet.admin.patch(`/voyages/${id}`, {version, ...changes});
const deleteVoyage = ({id}) => fleet.admin.delete(`/voyages/${id}`);

describe('creating a voyage', () => {
  it('applies the defaults', async () => {
    const voyage = await fleet.addVoyage({arrivalPort: undefined, isArrivalPortOfCall: undefined});

    expect(voyage).toMatchObject({
      status: 'open',
      version: 1,
      arrivalPort: null,
      isArrivalPortOfCall: true,
    });
  });

  it('answers a resend with the stored voyage', async () => {
    const voyage = await fleet.addVoyage();

    expect(await getBody(fleet.postVoyage({id: voyage.id}))).toEqual(voyage);
  });

  it("refuses a deleted voyage's id", async () => {
    const voyage = await fleet.addVoyage();
    await deleteVoyage(voyage).expect(204);

    await expectError(fleet.postVoyage({id: voyage.id}), 409, 'id_conflict');
  });

  it('names the open voyage that it overlaps', async () => {
    const {id, departurePort, departureTime} = await fleet.addVoyage();

    await expectError(
      fleet.postVoyage({departureTime: NEXT_DEPARTURE_TIME}),
      409,
      'voyage_overlap',
      {
        conflictingVoyage: {id, departurePort, departureTime, arrivalTime: null},
      },
    );
  });

  it('refuses an open voyage before a later one', async () => {
    await fleet.addVoyage({arrivalTime: ARRIVAL_TIME});

    await expectError(
      fleet.postVoyage({departureTime: '2025-01-01T00:00:00Z'}),
      409,
      'voyage_overlap',
    );
  });
});

describe('updating a voyage', () => {
  it('closes it with an arrival time', async () => {
    const voyage = await getBody(patchVoyage(await fleet.addVoyage(), {arrivalTime: ARRIVAL_TIME}));

    expect(voyage).toMatchObject({status: 'closed', version: 2, arrivalTime: ARRIVAL_TIME});
  });

  it('validates the merged voyage', async () => {
    const request = patchVoyage(await fleet.addVoyage(), {arrivalTime: '2026-01-01T00:00:00Z'});

    await expectFieldError(request, 'arrivalTime', 'arrival_before_departure');
  });

  it('refuses an outdated version', async () => {
    const voyage = await fleet.addVoyage();
    await patchVoyage(voyage, {arrivalPort: PORTS.lagos}).expect(200);

    await expectError(patchVoyage(voyage, {arrivalTime: ARRIVAL_TIME}), 409, 'version_conflict');
  });

  it('accepts a repeated patch without a new version', async () => {
    const voyage = await fleet.addVoyage();
    await patchVoyage(voyage, {arrivalTime: ARRIVAL_TIME}).expect(200);

    expect((await getBody(patchVoyage(voyage, {arrivalTime: ARRIVAL_TIME}))).version).toBe(2);
  });
});

describe('reassignment of reports', () => {
  let firstVoyage, nextVoyage, report;

  beforeEach(async () => {
    firstVoyage = await fleet.addVoyage({arrivalTime: ARRIVAL_TIME});
    report = await fleet.addReport({reportTime: '2026-03-18T12:00:00Z'});
    nextVoyage = await fleet.addVoyage({departureTime: NEXT_DEPARTURE_TIME});
  });

  it('moves a later report to a new voyage without a new version', async () => {
    expect(await fleet.getReport(report.id)).toMatchObject({voyageId: nextVoyage.id, version: 1});
  });

  it('moves a report back when the departure moves to its time', async () => {
    await patchVoyage(nextVoyage, {departureTime: report.reportTime}).expect(200);

    expect((await fleet.getReport(report.id)).voyageId).toBe(firstVoyage.id);
  });

  it('moves a report back when its voyage is deleted', async () => {
    await deleteVoyage(nextVoyage).expect(204);

    expect((await fleet.getReport(report.id)).voyageId).toBe(firstVoyage.id);
  });

  it.each([
    ['a delete', () => deleteVoyage(firstVoyage)],
    ['a later departure', () => patchVoyage(firstVoyage, {departureTime: '2026-03-03T00:00:00Z'})],
  ])('refuses %s that leaves a report with no voyage', async (_name, sendRequest) => {
    await fleet.addReport({reportTime: '2026-03-02T12:00:00Z'});

    await expectError(sendRequest(), 409, 'has_reports');
  });
});

describe('the voyage list', () => {
  it('gives the scope of a passage with many stops on each page', async () => {
    const ports = [PORTS.singapore, ...Array(6).fill(PORTS.gibraltar), PORTS.rotterdam];
    for (let day = 1; day < ports.length; day++) {
      await fleet.addVoyage({
        departurePort: ports[day - 1],
        departureTime: `2026-02-0${day}T01:00:00Z`,
        arrivalPort: ports[day],
        arrivalTime: `2026-02-0${day}T23:00:00Z`,
        isArrivalPortOfCall: day === ports.length - 1,
      });
    }

    const categories = [];
    let cursor;
    do {
      const page = await fleet.listVoyages({limit: 1, cursor});
      categories.push(page.items[0].etsScope.category);
      cursor = page.nextCursor;
    } while (cursor);

    expect(categories).toEqual(Array(7).fill('non_eu_to_eu'));
  });

  it('sums the CO₂ of a voyage and of its port stay across years', async () => {
    await fleet.addVoyage({
      departureTime: '2024-12-30T00:00:00Z',
      arrivalTime: '2025-01-03T00:00:00Z',
    });
    await fleet.addReport({reportTime: '2024-12-31T12:00:00Z'});
    await fleet.addReport({reportTime: '2025-01-01T12:00:00Z'});
    await fleet.addReport({
      reportTime: '2026-02-01T12:00:00Z',
      status: 'at_berth',
      fuelConsumptions: [buildConsumption(2, 'MDO_MGO', 'boiler')],
    });

    expect((await fleet.listVoyages()).items).toMatchObject([
      {co2Tonnes: 124.56, portStayCo2Tonnes: 6.412},
    ]);
  });
});
