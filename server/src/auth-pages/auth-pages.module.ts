import {Module} from '@nestjs/common';

import {AuthPagesController} from './auth-pages.controller.ts';
import {AccountsModule} from '../accounts/accounts.module.ts';
import {SessionsModule} from '../sessions/sessions.module.ts';

@Module({imports: [AccountsModule, SessionsModule], controllers: [AuthPagesController]})
export class AuthPagesModule {}
