import {beforeAll, expect, it} from 'vitest';

import {expectFieldError} from './support/assertions.ts';
import {createFleetAtSea} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';

const DATES = ['2026-02-01', '2026-01-02', '2026-01-01', '2025-12-31', '2025-12-02'];
const server = useTestServer();
let fleet;

beforeAll(async () => {
  fleet = await createFleetAtSea(server);
  for (const date of DATES) {
    await fleet.addReport({reportTime: `${date}T12:00:00Z`});
  }
});

const listDates = page => page.items.map(report => report.reportTime.slice(0, 10));

it.each([
  [{}, DATES],
  [{year: 2026}, ['2026-02-01', '2026-01-02', '2026-01-01']],
  [{year: 2025}, ['2026-01-01', '2025-12-31', '2025-12-02']],
  [{year: 2025, month: 12}, ['2026-01-01', '2025-12-31', '2025-12-02']],
  [{year: 2026, month: 1}, ['2026-01-02', '2026-01-01']],
  [{year: 2026, month: 3}, []],
  [{year: 2024}, []],
  [{before: '2026-01-01T12:00:00Z', limit: 1}, ['2025-12-31']],
])('lists the reports of %o newest first', async (query, expectedDates) => {
  expect(listDates(await fleet.listReports(query))).toEqual(expectedDates);
});

it('continues from the cursor to the end of the filter', async () => {
  const {nextCursor} = await fleet.listReports({year: 2026, limit: 2});

  const page = await fleet.listReports({year: 2026, limit: 1, cursor: nextCursor});

  expect([listDates(page), page.nextCursor]).toEqual([['2026-01-01'], null]);
});

it.each([{limit: 1}, {year: 2026, month: 2}])(
  'finds a gap to a report outside the page %o',
  async query => {
    expect((await fleet.listReports(query)).items).toMatchObject([
      {findings: [{kind: 'report_gap', gapHours: 720}]},
    ]);
  },
);

it.each([
  [{limit: 501}, 'limit', 'too_big'],
  [{month: 1}, 'year', 'custom'],
  [{cursor: 'next'}, 'cursor', 'invalid_format'],
  [{before: '0000-01-01T00:00:00Z'}, 'before', 'custom'],
])('refuses the query %o', async (query, path, code) => {
  await expectFieldError(
    fleet.admin.get('/noon-reports').query({vessel: fleet.vesselId, ...query}),
    path,
    code,
  );
});
