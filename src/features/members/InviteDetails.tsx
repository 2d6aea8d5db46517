import type {ReactElement} from 'react';

import {AccessSummary} from './AccessSummary';
import {OneTimeCode} from './OneTimeCode';
import {buildInviteMessage} from './codeMessages';
import type {Invite} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Stack} from '../../components/Layout';
import {useCurrentUser} from '../session/sessionContext';

export function InviteDetails({invite}: {invite: Invite}): ReactElement {
  const {companyName} = useCurrentUser();
  return (
    <Stack gap={12}>
      <AccessSummary access={invite} />
      <AppText color="textSecondary">
        Send this code to one person. They create an account in Noonmark, then enter it.
      </AppText>
      <OneTimeCode {...invite} shareMessage={buildInviteMessage(invite, companyName)} />
    </Stack>
  );
}
