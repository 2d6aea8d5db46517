import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {JwtModule} from '@nestjs/jwt';
import {createSecretKey} from 'node:crypto';

import {AccessGuard} from './access.guard.ts';
import {SessionsController} from './sessions.controller.ts';
import {SessionsRepository} from './sessions.repository.ts';
import {SessionsService} from './sessions.service.ts';
import {ServerConfig} from '../config/server-config.ts';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [ServerConfig],
      useFactory: (config: ServerConfig) => ({
        secret: createSecretKey(config.jwtSecret, 'utf8'),
        verifyOptions: {algorithms: ['HS256']},
      }),
    }),
  ],
  controllers: [SessionsController],
  providers: [SessionsRepository, SessionsService, {provide: APP_GUARD, useClass: AccessGuard}],
  exports: [SessionsService],
})
export class SessionsModule {}
