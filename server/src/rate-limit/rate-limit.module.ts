import {Module} from '@nestjs/common';
import {minutes, normalizeIp, ThrottlerModule} from '@nestjs/throttler';

import {emailSchema} from '../accounts/accounts.schemas.ts';
import type {AuthenticatedRequest} from '../common/access.decorators.ts';
import {ServerConfig} from '../config/server-config.ts';

/** A crew shares the ship's address, so an address may make the attempts of this many accounts. */
const ACCOUNTS_PER_ADDRESS = 20;

/** Includes the address, so that nobody can lock another person's account from elsewhere. */
function getAccountTracker({ip = '', user, body}: Partial<AuthenticatedRequest>): string {
  return `${normalizeIp(ip)} ${user?.userId ?? emailSchema.safeParse(body?.email).data}`;
}

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      imports: [],
      inject: [ServerConfig],
      // An attempt that the first throttler refuses is not counted by the second.
      useFactory: ({rateLimitPerMinute}: ServerConfig) => [
        {ttl: minutes(1), limit: rateLimitPerMinute, getTracker: getAccountTracker},
        {name: 'address', ttl: minutes(1), limit: rateLimitPerMinute * ACCOUNTS_PER_ADDRESS},
      ],
    }),
  ],
})
export class RateLimitModule {}
