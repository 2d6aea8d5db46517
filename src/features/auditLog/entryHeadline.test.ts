import {formatHeadline, formatHistoryHeadline} from './entryHeadline';
import {buildAuditEntry} from './testing/auditFixtures';

describe('formatHeadline', () => {
  it.each([
    ['company', 'create', 'Halden', 'created the company Halden'],
    ['member', 'create', 'Ada Lindqvist', 'joined the company'],
    ['member', 'update', 'Omar', 'changed the access of Omar'],
    ['member', 'delete', null, 'removed a former member from the company'],
    ['invite', 'create', null, 'created an invite code'],
    ['invite', 'delete', null, 'revoked an invite code'],
    ['reset_code', 'create', 'Omar', 'issued a password reset code for Omar'],
    ['vessel', 'create', 'Tern', 'added the vessel Tern'],
    ['vessel', 'update', 'Tern', 'edited the vessel Tern'],
    ['voyage', 'create', 'Oslo', 'opened the voyage from Oslo'],
    ['voyage', 'delete', 'Oslo → Kiel', 'deleted the voyage Oslo → Kiel'],
    [
      'noon_report',
      'create',
      '2026-03-02T12:00Z',
      'filed the noon report of 2 Mar 2026, 12:00 UTC',
    ],
    ['period_lock', 'create', '2026', 'locked 2026'],
    ['period_lock', 'delete', '2026', 'unlocked 2026'],
    ['emission_factor', 'create', 'B30', 'added the fuel B30'],
    ['cii_reference', 'update', '2', 'saved version 2 of the CII reference table'],
  ] as const)('describes entity %s with action %s', (entity, action, subject, expected) => {
    expect(formatHeadline(buildAuditEntry({entity, action, subject}))).toBe(
      `Ada Lindqvist ${expected}`,
    );
  });

  it('says that a voyage was closed when it gets an arrivalTime', () => {
    const entry = buildAuditEntry({entity: 'voyage', subject: 'Oslo → Kiel'}, [
      ['arrivalTime', null, '2026-03-02T12:00Z'],
    ]);

    expect(formatHeadline(entry)).toBe('Ada Lindqvist closed the voyage Oslo → Kiel');
  });

  it('says that a vessel was archived', () => {
    const entry = buildAuditEntry({entity: 'vessel', subject: 'Tern'}, [
      ['isArchived', false, true],
    ]);

    expect(formatHeadline(entry)).toBe('Ada Lindqvist archived the vessel Tern');
  });

  it('says that the owner of a deleted account left', () => {
    const entry = buildAuditEntry({
      entity: 'member',
      action: 'delete',
      entityId: 'user-id',
      userName: null,
    });

    expect(formatHeadline(entry)).toBe('A former member left the company');
  });
});

describe('formatHistoryHeadline', () => {
  it('omits the record', () => {
    expect(formatHistoryHeadline(buildAuditEntry({}))).toBe('Edited by Ada Lindqvist');
  });
});
