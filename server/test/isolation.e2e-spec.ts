import {sql} from 'drizzle-orm';
import {beforeAll, describe, expect, it} from 'vitest';

import {expectError, expectFieldError} from './support/assertions.ts';
import {getBody} from './support/fleet.ts';
import {COMPANY_TABLES, createPopulatedFleet} from './support/tables.ts';
import {queryDatabase, useTestServer} from './support/test-server.ts';
import {DatabaseService} from '../src/database/database.service.ts';

const server = useTestServer();
let companyA, companyB;

beforeAll(async () => {
  [companyA, companyB] = await Promise.all([
    createPopulatedFleet(server),
    createPopulatedFleet(server),
  ]);
});

async function queryAsCompanyA(text) {
  const {rows} = await server.app
    .get(DatabaseService)
    .runTenantTransaction(companyA.companyId, transaction => transaction.execute(sql.raw(text)));
  return rows;
}

describe('the database', () => {
  it('has row-level security and a policy on every table with company_id', async () => {
    const rows = await queryDatabase(
      `select tablename from pg_tables join pg_policies using (schemaname, tablename)
       where rowsecurity and qual like '(company_id = %'`,
    );

    expect(rows.map(row => row.tablename).sort()).toEqual(COMPANY_TABLES.toSorted());
  });

  it.each(COMPANY_TABLES)(
    "returns only company A's rows of %s without a WHERE clause",
    async table => {
      expect(await queryAsCompanyA(`select distinct company_id from ${table}`)).toEqual([
        {company_id: companyA.companyId},
      ]);
    },
  );

  it("returns only company A's own company row", async () => {
    expect(await queryAsCompanyA('select id from companies')).toEqual([{id: companyA.companyId}]);
  });

  it("returns only the users of company A's members", async () => {
    const rows = await queryAsCompanyA('select id from users');

    expect(rows.map(row => row.id).sort()).toEqual(
      [companyA.admin.userId, companyA.member.userId].sort(),
    );
  });

  it('refuses to move a row to company B', async () => {
    const update = queryAsCompanyA(`update invites set company_id = '${companyB.companyId}'`);

    await expect(update).rejects.toThrow('row-level security');
  });

  it("refuses a row that references company B's vessel", async () => {
    const update = queryAsCompanyA(
      `update period_locks set vessel_id = '${companyB.vesselId}', year = 2020`,
    );

    await expect(update).rejects.toThrow('foreign key');
  });

  it.each([
    'select password_hash from users',
    'select * from sessions',
    'select * from authorization_codes',
    'update audit_entries set subject = null',
    'delete from audit_entries',
    'update emission_factors set co2_factor = 0',
  ])('denies the tenant role: %s', async statement => {
    await expect(queryAsCompanyA(statement)).rejects.toThrow('permission denied');
  });
});

describe('the API', () => {
  it("lists none of company B's vessels", async () => {
    expect(await getBody(companyA.admin.get('/vessels'))).toMatchObject([{id: companyA.vesselId}]);
  });

  it("lists no audit entry for company B's vessel", async () => {
    expect(await companyA.listAudit({vessel: companyB.vesselId})).toEqual([]);
  });

  it("does not serve company B's locked year", async () => {
    await expectError(
      companyA.admin.get(`/compliance?vessel=${companyB.vesselId}&year=2024`),
      404,
      'not_found',
    );
  });

  it("refuses a report on company B's voyage", async () => {
    await expectFieldError(
      companyA.postReport({voyageId: companyB.voyage.id}),
      'voyageId',
      'unknown_voyage',
    );
  });

  it("refuses a report with the id of company B's report", async () => {
    await expectError(
      companyA.postReport({id: companyB.report.id, reportTime: '2026-05-01T12:00:00Z'}),
      409,
      'id_conflict',
    );
  });

  it("refuses to assign company B's vessel", async () => {
    const request = companyA.admin.post('/invites', {
      role: 'officer',
      vesselIds: [companyB.vesselId],
    });

    await expectFieldError(request, 'vesselIds.0', 'unknown_vessel');
  });
});
