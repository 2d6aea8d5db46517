import {DEFAULT_SORT, getNextSort, sortFleetRows} from './fleetTable';
import {buildFleetReport, NO_DATA_FIGURES} from './testing/fleetFixtures';

describe('sortFleetRows', () => {
  const {vessels} = buildFleetReport([
    {name: 'Small', co2Tonnes: 10, isEtsInScope: false, etsTaxableTonnes: 0, ciiRating: 'E'},
    {name: 'Empty', ...NO_DATA_FIGURES},
    {name: 'Medium', co2Tonnes: 20, etsTaxableTonnes: 20, ciiRating: 'A'},
    {name: 'Large', co2Tonnes: 100, etsTaxableTonnes: 0, ciiRating: 'A'},
  ]);

  it.each([
    ['name', false, ['Empty', 'Large', 'Medium', 'Small']],
    ['name', true, ['Small', 'Medium', 'Large', 'Empty']],
    ['co2', true, ['Large', 'Medium', 'Small', 'Empty']],
    ['co2', false, ['Small', 'Medium', 'Large', 'Empty']],
    ['ets', false, ['Large', 'Medium', 'Empty', 'Small']],
    ['cii', true, ['Small', 'Large', 'Medium', 'Empty']],
  ] as const)('orders by %s with isDescending %s', (column, isDescending, expected) => {
    expect(sortFleetRows(vessels, {column, isDescending}).map(row => row.name)).toEqual(expected);
  });
});

describe('getNextSort', () => {
  it.each([
    ['co2', false],
    ['name', false],
    ['ets', true],
  ] as const)('follows the default sort with %s and isDescending %s', (column, isDescending) => {
    expect(getNextSort(DEFAULT_SORT, column)).toEqual({column, isDescending});
  });
});
