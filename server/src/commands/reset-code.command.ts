import {runInCommandContext} from './command-context.ts';
import {emailSchema} from '../accounts/accounts.schemas.ts';
import {AccountsService} from '../accounts/accounts.service.ts';
import {runMain} from '../common/run-main.ts';
import {parseDatabaseUrl} from '../config/server-config.ts';

await runMain(async () => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) {
    throw new Error('Usage: npm run reset-code -- <email>');
  }
  const {code, expiresAt} = await runInCommandContext(parseDatabaseUrl(process.env), context =>
    context.get(AccountsService).createOperatorResetCode(email),
  );
  console.log(`Reset code for ${email}: ${code} (single use, expires ${expiresAt})`);
});
