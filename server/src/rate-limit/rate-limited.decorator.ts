import {UseGuards} from '@nestjs/common';
import {ThrottlerGuard} from '@nestjs/throttler';

/** Limits a route at which a password or a one-time code could be guessed. */
export function RateLimited(): MethodDecorator {
  return UseGuards(ThrottlerGuard);
}
