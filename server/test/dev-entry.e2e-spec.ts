import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import request from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';

import {getBody} from './support/fleet.ts';
import {
  createClient,
  exchangeCode,
  getAuthorizationCode,
  signIn,
  submitForm,
} from './support/users.ts';
import {addHours, getCurrentTime, getUtcYear, getYearStartTime} from '../../core/common/time.ts';
import {noonReportRecordSchema} from '../../core/noonReport/noonReportSchemas.ts';
import {VESSEL_ID} from '../../core/testing/builders.ts';
import {aggregateVesselYear} from '../../core/totals/aggregateVesselYear.ts';
import {createTemporaryDatabase, dropDatabase} from '../dev/databases.ts';
import {AURORA_BAY, DEMO_VESSELS} from '../dev/demo-fleet/demo-vessels.ts';
import {generateLog} from '../dev/demo-fleet/generate-log.ts';
import {plantFindings} from '../dev/demo-fleet/planted-findings.ts';
import {seedDemoFleet} from '../dev/demo-fleet/seed-demo-fleet.ts';
import {DEMO_LOGINS} from '../dev/demo-logins.ts';
import {createDevApp} from '../dev/dev-app.ts';
import {migrateDatabase} from '../src/commands/migrate-database.ts';

describe('the dev entry', () => {
  const lastYear = getUtcYear(getCurrentTime()) - 1;
  let server, admin;

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase('test');
    const mediaDirectory = await mkdtemp(join(tmpdir(), 'noonmark-media-'));
    await migrateDatabase(databaseUrl);
    const app = await createDevApp({DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory});
    await seedDemoFleet(app);
    await app.listen(0, '127.0.0.1');
    server = {http: request(await app.getUrl())};
    admin = await signIn(server, DEMO_LOGINS.admin.email, DEMO_LOGINS.admin.password);
    return async () => {
      await app.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, {recursive: true});
    };
  });

  const listFleetYear = async year =>
    (await getBody(admin.get(`/fleet-report?year=${year}`))).vessels;

  it.each(['exp://127.0.0.1:8081/--/auth', 'http://localhost:8082/auth', 'noonmark://auth'])(
    'runs the whole sign-in with the redirect URI %s',
    async redirectUri => {
      const parameters = {redirect_uri: redirectUri};
      const redirect = await submitForm(server, 'sign-in', DEMO_LOGINS.officer, parameters);
      const tokens = await getBody(
        exchangeCode(server, getAuthorizationCode(redirect), parameters),
      );

      expect(redirect.headers.location.split('?')[0]).toBe(redirectUri);
      await createClient(server, tokens.access_token).get('/vessels').expect(200);
    },
  );

  it("allows the preview's origin to read an error", async () => {
    await server.http
      .get('/me')
      .set('Origin', 'http://localhost:8082')
      .expect(401)
      .expect('Access-Control-Allow-Origin', 'http://localhost:8082');
  });

  it.each(Object.entries(DEMO_LOGINS))(
    'has a login for the role %s',
    async (role, {email, password}) => {
      const user = await signIn(server, email, password);

      expect((await getBody(user.get('/me'))).membership).toMatchObject({
        role,
        companyName: 'Halden Shipping',
      });
    },
  );

  it('locks the year before last', async () => {
    const rows = await listFleetYear(lastYear - 1);

    expect(rows.filter(row => !row.isLocked)).toMatchObject([{name: 'Vega Dawn', hasData: false}]);
  });

  it('stores the delivery note of a bunkering', async () => {
    const [{vesselId}] = await listFleetYear(lastYear);
    const {items} = await getBody(admin.get(`/noon-reports?vessel=${vesselId}&limit=500`));

    const [photoId] = items.flatMap(report => report.photoIds);

    await admin.get(`/media/${photoId}`).expect(200).expect('Content-Type', 'image/jpeg');
  });
});

describe.each([0, 1500, 4000, 8750].map(hours => addHours('2028-01-01T00:10:00Z', hours)))(
  'the demo logs generated at %s',
  currentTime => {
    const generateDemoLog = vessel =>
      generateLog({...vessel, id: VESSEL_ID}, getYearStartTime(2026), currentTime);
    const logs = DEMO_VESSELS.filter(vessel => vessel.trade).map(generateDemoLog);

    it('hold only valid reports', () => {
      expect(
        logs
          .flatMap(log => log.reports)
          .filter(report => !noonReportRecordSchema.safeParse(report).success),
      ).toEqual([]);
    });

    it('have no findings before they are planted', () => {
      expect(
        logs.flatMap(log =>
          [2026, 2027, 2028].flatMap(year => aggregateVesselYear(log, year).findings),
        ),
      ).toEqual([]);
    });

    it('get four kinds of planted findings', () => {
      const log = generateDemoLog(AURORA_BAY);

      plantFindings(log, 2027);

      expect(new Set(aggregateVesselYear(log, 2027).findings.map(finding => finding.kind))).toEqual(
        new Set(['report_gap', 'fuel_imbalance', 'hours_exceed_period', 'missing_delivery_note']),
      );
    });
  },
);
