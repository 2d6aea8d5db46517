import {getDraftKey, readDraft} from './reportDrafts';
import {buildReportInput} from './reportFormValues';
import {MemoryStorage} from '../../../../dev/testing/MemoryStorage';
import storedDraft from '../../../../dev/testing/fixtures/draftVersion1.json';

it('opens a draft of format version 1', async () => {
  const storage = new MemoryStorage();
  await storage.setItem('draft/user/vessel/new', JSON.stringify(storedDraft));

  const draft = await readDraft(storage, getDraftKey('user', {vesselId: 'vessel'}));

  expect(buildReportInput(draft.values, {}, '.')).toEqual({
    reportTime: '2027-01-06T12:00:00.000Z',
    status: 'at_sea',
    latitude: 37.25,
    longitude: -17.8,
    distanceNm: 288,
    hoursSteamed: 24,
    cargoTonnes: 74_200,
    shorePowerKwh: null,
    fuelConsumptions: [{fuelType: 'HFO', consumer: 'main_engine', tonnes: 20.5}],
    remainingOnBoard: [{fuelType: 'HFO', tonnes: 812}],
    bunkerings: [],
    photoIds: ['7f3c2a10-5b1e-4c7d-9a42-0d6e8f1b2c34'],
    remarks: 'Heavy swell',
  });
});
