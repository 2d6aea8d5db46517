import {readCredentials} from './credentials';
import {MemoryStorage} from '../../dev/testing/MemoryStorage';

/** What release 1.0 stores. Never edit it: every later release must open it. */
const VERSION_1_JSON =
  '{"formatVersion":1,"value":{"accessToken":"access","refreshToken":"refresh","userId":"user"}}';

it('reads credentials of format version 1', async () => {
  const storage = new MemoryStorage();
  storage.entries.set('credentials', VERSION_1_JSON);

  expect(await readCredentials(storage)).toEqual({
    accessToken: 'access',
    refreshToken: 'refresh',
    userId: 'user',
  });
});

it('returns null for truncated credentials', async () => {
  const storage = new MemoryStorage();
  storage.entries.set('credentials', VERSION_1_JSON.slice(0, -1));

  expect(await readCredentials(storage)).toBeNull();
});
