import type {Invite, ResetCode} from '../../api/generated';
import {ROLE_LABELS} from '../../utils/labels';
import {formatDateTime} from '../../utils/timeFormat';

/** "ABCD 2345". The server ignores the space. */
export function formatOneTimeCode(code: string): string {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}

export function describeValidity(expiresAt: string): string {
  return `Works once, until ${formatDateTime(expiresAt)}`;
}

export function buildInviteMessage({code, role, expiresAt}: Invite, companyName: string): string {
  return [
    `Join ${companyName} on Noonmark as ${ROLE_LABELS[role].toLowerCase()}.`,
    `Open the app, create your account, and enter this invite code: ${formatOneTimeCode(code)}`,
    `${describeValidity(expiresAt)}.`,
  ].join('\n');
}

export function buildResetMessage({code, expiresAt}: ResetCode): string {
  return [
    `Your Noonmark reset code: ${formatOneTimeCode(code)}`,
    'On the sign-in page, choose “Forgot your password?” and enter it with your email.',
    `${describeValidity(expiresAt)}.`,
  ].join('\n');
}
