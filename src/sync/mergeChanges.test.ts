import {mergeChanges} from './mergeChanges';
import {buildConsumption, buildReport} from '../../core/testing/builders';

const buildConsumptions = (hfoTonnes, mdoTonnes) => [
  buildConsumption(hfoTonnes),
  buildConsumption(mdoTonnes, 'MDO_MGO'),
];
const base = buildReport({
  fuelConsumptions: buildConsumptions(200, 2),
  photoIds: ['first', 'second'],
});

it('keeps both persons’ corrections of different fuel figures', () => {
  const edited = {...base, fuelConsumptions: buildConsumptions(200, 3)};
  const target = {...base, fuelConsumptions: buildConsumptions(20, 2)};

  expect(mergeChanges(base, edited, target).fuelConsumptions).toEqual(buildConsumptions(20, 3));
});

it('keeps both persons’ added and removed photos', () => {
  const edited = {...base, photoIds: ['second', 'edited']};
  const target = {...base, photoIds: ['first', 'target']};

  expect(mergeChanges(base, edited, target).photoIds).toEqual(['target', 'edited']);
});

it('takes the edited value where both changed the same field', () => {
  expect(mergeChanges(base, {...base, distanceNm: 1}, {...base, distanceNm: 2}).distanceNm).toBe(1);
});
