import {expect} from 'vitest';

export async function expectError(request, statusCode, code, details = {}) {
  const {status, body} = await request;
  expect({status, body}).toMatchObject({status: statusCode, body: {statusCode, code, ...details}});
}

export function expectFieldError(request, path, code) {
  return expectError(request, 400, 'validation_failed', {fieldErrors: [{path, code}]});
}
