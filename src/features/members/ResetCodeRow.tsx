import KeyRound from 'lucide-react-native/icons/key-round';
import {type ReactElement, useState} from 'react';
import {ScrollView} from 'react-native';

import {OneTimeCode} from './OneTimeCode';
import {buildResetMessage} from './codeMessages';
import {showFailureToast} from '../../api/failureMessages';
import {type Member, type ResetCode, useCreateResetCodeMutation} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Stack} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';

export function ResetCodeRow({member}: {member: Member}): ReactElement {
  const [createResetCode] = useCreateResetCodeMutation();
  const [resetCode, setResetCode] = useState<ResetCode | null>(null);

  async function issueResetCode(): Promise<void> {
    const {data, error} = await createResetCode({userId: member.userId});
    if (error) {
      showFailureToast(error);
    } else {
      setResetCode(data);
    }
  }

  if (member.role === 'admin') {
    return (
      <ListRow
        icon={KeyRound}
        tone="neutral"
        title="Forgotten password"
        subtitle="An admin gets a reset code from whoever runs your Noonmark server."
      />
    );
  }
  return (
    <>
      <ListRow
        icon={KeyRound}
        title="Create reset code"
        subtitle="For a forgotten password"
        hasChevron={false}
        onPress={issueResetCode}
      />
      {resetCode && (
        <Sheet title="Reset code" onClose={() => setResetCode(null)}>
          <ScrollView>
            <Stack gap={12}>
              <AppText color="textSecondary">
                Give it only to {member.displayName}, who enters it under “Forgot your password?” at
                sign-in. It replaces any earlier code, and is not shown again.
              </AppText>
              <OneTimeCode {...resetCode} shareMessage={buildResetMessage(resetCode)} />
            </Stack>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
