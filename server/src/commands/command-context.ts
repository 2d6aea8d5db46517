import {type INestApplicationContext, Module} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';

import {AccountsRepository} from '../accounts/accounts.repository.ts';
import {AccountsService} from '../accounts/accounts.service.ts';
import {DatabaseModule} from '../database/database.module.ts';
import {MembersModule} from '../members/members.module.ts';
import {VesselYearsModule} from '../vessel-years/vessel-years.module.ts';

@Module({
  imports: [MembersModule, VesselYearsModule],
  providers: [AccountsRepository, AccountsService],
})
class CommandModule {}

/** Gives a command the services that need no configuration but `databaseUrl`. */
export async function runInCommandContext<Result>(
  databaseUrl: string,
  callback: (context: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const context = await NestFactory.createApplicationContext(
    {module: CommandModule, imports: [DatabaseModule.register(() => databaseUrl)]},
    {abortOnError: false, logger: ['error']},
  );
  try {
    return await callback(context);
  } finally {
    await context.close();
  }
}
