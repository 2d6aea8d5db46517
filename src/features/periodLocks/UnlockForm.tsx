import LockOpen from 'lucide-react-native/icons/lock-open';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {useLockSubmission} from './useLockSubmission';
import {type LockInput, lockInputSchema} from '../../../core/compliance/lockSchemas';
import type {Compliance} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useDiscardGuard} from '../../components/form/useDiscardGuard';
import {createFormResolver} from '../../utils/formResolver';
import {closeScreen, useRootNavigation} from '../../utils/routes';
import {LockStateNotices} from '../compliance/ResultNotices';
import {OfflineNotice} from '../syncStatus/OfflineNotice';

interface UnlockValues {
  reason: string;
}

export function UnlockForm({compliance}: {compliance: Compliance}): ReactElement {
  const {vesselId, year, vessel} = compliance;
  const navigation = useRootNavigation();
  const submitLock = useLockSubmission();
  const form = useForm({
    defaultValues: {reason: ''},
    resolver: createFormResolver<UnlockValues, LockInput>({
      schema: lockInputSchema,
      buildInput: ({reason}) => ({vesselId, year, isLocked: false, reason}),
      validateContext: ({reason}) => ({
        reason: reason.trim() ? undefined : 'Say why you are unlocking the year',
      }),
    }),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  async function unlockYear(lockInput: LockInput): Promise<void> {
    if (await submitLock(lockInput)) {
      releaseGuard();
      closeScreen(navigation);
    }
  }

  return (
    <FormScreen
      form={form}
      title={`Unlock ${year}`}
      subtitle={vessel.name}
      footer={
        <Button icon={LockOpen} label={`Unlock ${year}`} onPress={form.handleSubmit(unlockYear)} />
      }>
      <OfflineNotice />
      <LockStateNotices compliance={compliance} />
      <AppText color="textSecondary">
        Unlocking discards the frozen results of {vessel.name} for {year}. They are calculated again
        from today’s reports, particulars and reference tables, and may then differ from what you
        sent to your verifier.
      </AppText>
      <Card>
        <TextField
          name="reason"
          label="Reason"
          hint="Kept in the audit log with your name."
          multiline
          placeholder="For example, a correction that the verifier asked for"
        />
      </Card>
    </FormScreen>
  );
}
