import {
  type Actor,
  canManageCompany,
  canReportForVessel,
  canUploadPhotos,
  canViewFleetReport,
  getReportEditRefusal,
  ROLES,
} from './permissions.ts';

function buildActor(overrides: Partial<Actor>): Actor {
  return {userId: 'author', role: 'officer', vesselIds: ['assigned'], ...overrides};
}

describe('role permissions', () => {
  it.each<[string, string[], (actor: Actor) => boolean]>([
    ['managing the company', ['admin'], canManageCompany],
    ['the fleet report', ['admin', 'viewer'], canViewFleetReport],
    ['uploading photos', ['admin', 'officer'], canUploadPhotos],
    ['an assigned vessel', ['admin', 'officer'], actor => canReportForVessel(actor, 'assigned')],
    ['an unassigned vessel', ['admin'], actor => canReportForVessel(actor, 'unassigned')],
  ])('limits %s to %j', (_name, expectedRoles, isAllowed) => {
    expect(ROLES.filter(role => isAllowed(buildActor({role})))).toEqual(expectedRoles);
  });
});

describe('getReportEditRefusal', () => {
  const report = {vesselId: 'assigned', createdBy: 'author', createdAt: '2026-03-01T12:00:00Z'};
  const deadline = '2026-03-04T12:00:00.000Z';
  const afterDeadline = '2026-03-04T12:00:00.001Z';

  it.each<[string | null, string, Partial<Actor>, string]>([
    [null, 'the author at exactly 72 h', {}, deadline],
    ['window_expired', 'the author after 72 h', {}, afterDeadline],
    ['not_author', 'another officer', {userId: 'other'}, deadline],
    ['not_assigned', 'an author who is no longer assigned', {vesselIds: []}, deadline],
    ['not_assigned', 'an author who is now a viewer', {role: 'viewer'}, deadline],
    [null, 'an admin after 72 h', {userId: 'other', role: 'admin'}, afterDeadline],
  ])('returns %s for %s', (expected, _name, actor, currentTime) => {
    const context = {isPeriodLocked: false, currentTime};

    expect(getReportEditRefusal(buildActor(actor), report, context)).toBe(expected);
  });

  it.each<[string, string, Partial<Actor>]>([
    ['period_locked', 'an admin', {role: 'admin'}],
    ['period_locked', 'the author after 72 h', {}],
    ['period_locked', 'another officer', {userId: 'other'}],
    ['not_assigned', 'a viewer', {role: 'viewer'}],
  ])('returns %s for %s in a locked year', (expected, _name, actor) => {
    const context = {isPeriodLocked: true, currentTime: afterDeadline};

    expect(getReportEditRefusal(buildActor(actor), report, context)).toBe(expected);
  });
});
