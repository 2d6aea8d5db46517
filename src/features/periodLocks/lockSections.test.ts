import {buildLockRows} from './lockSections';
import type {PeriodLock} from '../../api/generated';

function buildLock(vesselName: string, overrides: Partial<PeriodLock> = {}): PeriodLock {
  return {
    vesselId: vesselName,
    vesselName,
    year: 2025,
    isLocked: false,
    hasChangedSinceLock: false,
    lockedBy: null,
    lockedByName: null,
    lockedAt: null,
    hasData: true,
    findingCount: 0,
    ...overrides,
  };
}

function listRowKeys(locks: PeriodLock[], query = '') {
  return buildLockRows(locks, query).map(row => row.key);
}

describe('buildLockRows', () => {
  it('puts each vessel into the one section of its lock state', () => {
    const locks = [
      buildLock('Aurora', {hasData: false}),
      buildLock('Baltic', {isLocked: true, hasData: false}),
      buildLock('Cape'),
      buildLock('Fjord', {isLocked: true, hasChangedSinceLock: true}),
    ];

    expect(listRowKeys(locks)).toEqual([
      'Changed since lock',
      'Fjord',
      'Not locked',
      'Cape',
      'Locked',
      'Baltic',
      'No data for this year',
      'Aurora',
    ]);
  });

  it('sorts numbered names numerically', () => {
    const locks = [buildLock('Tern 10'), buildLock('Tern 2')];

    expect(listRowKeys(locks)).toEqual(['Not locked', 'Tern 2', 'Tern 10']);
  });

  it('omits a section with no match for the query', () => {
    const locks = [buildLock('Tromsø', {isLocked: true}), buildLock('Aurora')];

    expect(listRowKeys(locks, 'tromso')).toEqual(['Locked', 'Tromsø']);
  });
});
