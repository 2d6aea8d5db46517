import {randomUUID} from 'node:crypto';

import {createFleetAtSea, uploadPhoto} from './fleet.ts';
import {queryDatabase} from './test-server.ts';

export const COMPANY_TABLES = (
  await queryDatabase(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = 'company_id' order by 1`,
  )
).map(row => row.table_name);

/** Creates a company with at least one row in every company table. */
export async function createPopulatedFleet(server) {
  const fleet = await createFleetAtSea(server);
  const member = await fleet.addMember('viewer');
  const photoId = randomUUID();
  const report = await fleet.addReport({
    shorePowerKwh: 10,
    remarks: 'Bunkered',
    photoIds: [photoId],
    remainingOnBoard: [{fuelType: 'HFO', tonnes: 900}],
    bunkerings: [{fuelType: 'HFO', tonnes: 500}],
  });
  await uploadPhoto(fleet.admin, photoId).expect(201);
  await fleet.createResetCode(member);
  await fleet.lockYear(2024);
  return {...fleet, member, report};
}

/** Returns a digest of all of a company's rows and of its members' accounts. */
export async function hashCompanyRows(companyId) {
  const selects = [
    ...COMPANY_TABLES.map(table => `select item::text from ${table} item where company_id = $1`),
    'select users::text from users join members on user_id = id where company_id = $1',
  ];
  const [{md5}] = await queryDatabase(
    `select md5(string_agg(item, '' order by item)) from (${selects.join(' union all ')}) items`,
    [companyId],
  );
  return md5;
}
