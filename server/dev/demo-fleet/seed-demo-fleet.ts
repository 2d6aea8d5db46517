import type {INestApplicationContext} from '@nestjs/common';
import {eq, sql} from 'drizzle-orm';

import {drawDeliveryNote} from './delivery-note.ts';
import {AURORA_BAY, DEMO_VESSELS, type DemoVessel} from './demo-vessels.ts';
import {generateLog, type TradingVessel} from './generate-log.ts';
import {type AuthoredLog, storeLogs} from './store-logs.ts';
import {plantFindings} from './planted-findings.ts';
import {seedCompany, seedMember} from './seed-accounts.ts';
import {getCurrentTime, getUtcYear, getYearStartTime} from '../../../core/common/time.ts';
import type {CompanyActor} from '../../src/common/actor.ts';
import {generateToken} from '../../src/common/secrets.ts';
import {DatabaseService} from '../../src/database/database.service.ts';
import {auditEntries} from '../../src/database/tables/company.tables.ts';
import {LocksService} from '../../src/locks/locks.service.ts';
import {MediaService} from '../../src/media/media.service.ts';
import {VesselsService} from '../../src/vessels/vessels.service.ts';
import {DEMO_LOGINS} from '../demo-logins.ts';

interface DemoLog extends AuthoredLog {
  vessel: TradingVessel;
  author: CompanyActor;
}

/** Only the first officer has a known password. */
const OFFICERS = [
  {...DEMO_LOGINS.officer, rank: 'Chief engineer', vesselNames: ['Aurora Bay', 'Baltic Tern']},
  {
    email: 'zofia.wojcik@noonmark.test',
    password: generateToken(),
    displayName: 'Zofia Wójcik',
    rank: 'Master',
    vesselNames: ['Halden Trader', 'Oslo Carrier', 'Skagen Lass', 'Polar Surveyor'],
  },
  {
    email: 'arjun.nair@noonmark.test',
    password: generateToken(),
    displayName: 'Arjun Nair',
    rank: 'Chief engineer',
    vesselNames: ['Cape Lindesnes', 'Fjord Spirit', 'Nordkapp Star'],
  },
];

async function seedVessels(
  app: INestApplicationContext,
  admin: CompanyActor,
): Promise<(DemoVessel & {id: string})[]> {
  const vessels = [];
  for (const vessel of DEMO_VESSELS) {
    const {id} = await app.get(VesselsService).createVessel(admin, vessel);
    vessels.push({...vessel, id});
  }
  return vessels;
}

async function seedDeliveryNotes(
  app: INestApplicationContext,
  {vessel, author, reports}: DemoLog,
): Promise<void> {
  for (const report of reports) {
    for (const photoId of report.photoIds) {
      await app
        .get(MediaService)
        .uploadMedia(author, photoId, await drawDeliveryNote(vessel, report));
    }
  }
}

/** Creates Halden Shipping with reports from the start of the year before last, which is locked. */
export async function seedDemoFleet(app: INestApplicationContext): Promise<void> {
  const database = app.get(DatabaseService);
  const currentTime = getCurrentTime();
  const firstYear = getUtcYear(currentTime) - 2;
  const startTime = getYearStartTime(firstYear);

  const admin = await seedCompany(app, 'Halden Shipping', {
    ...DEMO_LOGINS.admin,
    rank: 'Fleet compliance officer',
  });
  const vessels = await seedVessels(app, admin);
  await seedMember(
    app,
    admin,
    {...DEMO_LOGINS.viewer, rank: 'Chartering'},
    {role: 'viewer', vesselIds: []},
  );
  const logs: DemoLog[] = [];
  for (const officer of OFFICERS) {
    const assignedVessels = vessels.filter(({name}) => officer.vesselNames.includes(name));
    const vesselIds = assignedVessels.map(({id}) => id);
    const author = await seedMember(app, admin, officer, {role: 'officer', vesselIds});
    for (const vessel of assignedVessels.filter((item): item is TradingVessel => 'trade' in item)) {
      const log = generateLog(vessel, startTime, currentTime);
      if (vessel.name === AURORA_BAY.name) {
        plantFindings(log, firstYear + 1);
      }
      logs.push({...log, vessel, author});
    }
  }
  await database.runUnrestricted(connection =>
    connection
      .update(auditEntries)
      .set({at: startTime})
      .where(eq(auditEntries.companyId, admin.companyId)),
  );

  await Promise.all([
    storeLogs(app, admin.companyId, logs, [firstYear, firstYear + 1, firstYear + 2]),
    ...logs.map(log => seedDeliveryNotes(app, log)),
  ]);
  await database.runUnrestricted(connection => connection.execute(sql`analyze`));
  for (const {vessel} of logs) {
    await app
      .get(LocksService)
      .setLock(admin, {vesselId: vessel.id, year: firstYear, isLocked: true});
  }
}
