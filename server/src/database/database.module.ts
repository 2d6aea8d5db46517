import {type DynamicModule, Module} from '@nestjs/common';

import {DatabaseService} from './database.service.ts';

@Module({})
export class DatabaseModule {
  static register(getDatabaseUrl: () => string): DynamicModule {
    return {
      module: DatabaseModule,
      global: true,
      providers: [
        {provide: DatabaseService, useFactory: () => new DatabaseService(getDatabaseUrl())},
      ],
      exports: [DatabaseService],
    };
  }
}
