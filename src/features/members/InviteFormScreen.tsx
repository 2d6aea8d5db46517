import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';

import {AccessFields} from './AccessFields';
import {InviteDetails} from './InviteDetails';
import {type MemberAccess} from './memberAccess';
import {memberAccessSchema} from '../../../core/account/accountSchemas';
import {showFailureToast} from '../../api/failureMessages';
import {type Invite, useCreateInviteMutation} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {FormScreen} from '../../components/form/FormScreen';
import {useDiscardGuard} from '../../components/form/useDiscardGuard';
import {useDevice} from '../../device/DeviceServices';
import {createFormResolver} from '../../utils/formResolver';
import type {ScreenProps} from '../../utils/routes';
import {useCurrentUser} from '../session/sessionContext';
import {OfflineNotice} from '../syncStatus/OfflineNotice';

const TITLE = 'Invite someone';

const resolver = createFormResolver<MemberAccess, MemberAccess>({
  schema: memberAccessSchema,
  validateContext: ({role, vesselIds}) =>
    role === 'officer' && vesselIds.length === 0
      ? {vesselIds: 'An officer needs at least one vessel'}
      : {},
});

function InviteForm({onCreate}: {onCreate: (invite: Invite) => void}): ReactElement {
  const {companyName} = useCurrentUser();
  const {playSuccessHaptic} = useDevice();
  const [createInvite] = useCreateInviteMutation();
  const form = useForm<MemberAccess>({defaultValues: {role: 'officer', vesselIds: []}, resolver});
  useDiscardGuard(form.formState.isDirty);

  async function saveInvite(inviteInput: MemberAccess): Promise<void> {
    const {data: invite, error} = await createInvite({inviteInput});
    if (error) {
      showFailureToast(error);
    } else {
      playSuccessHaptic();
      onCreate(invite);
    }
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={companyName}
      footer={<Button label="Create invite code" onPress={form.handleSubmit(saveInvite)} />}>
      <OfflineNotice />
      <AccessFields />
    </FormScreen>
  );
}

export function InviteFormScreen({navigation}: ScreenProps<'InviteForm'>): ReactElement {
  const {companyName} = useCurrentUser();
  const [invite, setInvite] = useState<Invite>();
  if (!invite) {
    return <InviteForm onCreate={setInvite} />;
  }
  return (
    <Screen>
      <ScreenHeader isModal title={TITLE} subtitle={companyName} />
      <ScrollContent>
        <Card>
          <CardHeader title="The invite is ready" />
          <InviteDetails invite={invite} />
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />
      </BottomBar>
    </Screen>
  );
}
