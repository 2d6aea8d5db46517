import {type DynamicModule, Module} from '@nestjs/common';

import {AccountsModule} from './accounts/accounts.module.ts';
import {AuditModule} from './audit/audit.module.ts';
import {AuthPagesModule} from './auth-pages/auth-pages.module.ts';
import {CompaniesModule} from './companies/companies.module.ts';
import {ComplianceModule} from './compliance/compliance.module.ts';
import {ConfigModule} from './config/config.module.ts';
import type {ServerConfig} from './config/server-config.ts';
import {DatabaseModule} from './database/database.module.ts';
import {HealthModule} from './health/health.module.ts';
import {InvitesModule} from './invites/invites.module.ts';
import {LocksModule} from './locks/locks.module.ts';
import {MediaModule} from './media/media.module.ts';
import {MembersModule} from './members/members.module.ts';
import {NoonReportsModule} from './noon-reports/noon-reports.module.ts';
import {RateLimitModule} from './rate-limit/rate-limit.module.ts';
import {ReferenceTablesModule} from './reference-tables/reference-tables.module.ts';
import {SessionsModule} from './sessions/sessions.module.ts';
import {VesselsModule} from './vessels/vessels.module.ts';
import {VoyagesModule} from './voyages/voyages.module.ts';

@Module({
  imports: [
    AccountsModule,
    AuditModule,
    AuthPagesModule,
    CompaniesModule,
    ComplianceModule,
    HealthModule,
    InvitesModule,
    LocksModule,
    MediaModule,
    MembersModule,
    NoonReportsModule,
    RateLimitModule,
    ReferenceTablesModule,
    SessionsModule,
    VesselsModule,
    VoyagesModule,
  ],
})
export class AppModule {
  static register(getConfig: () => ServerConfig): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.register(getConfig),
        DatabaseModule.register(() => getConfig().databaseUrl),
      ],
    };
  }
}
