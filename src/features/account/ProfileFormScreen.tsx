import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {profileInputSchema} from '../../../core/account/accountSchemas';
import {type ProfilePatch, useUpdateProfileMutation} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {createFormResolver} from '../../utils/formResolver';
import {useCurrentUser} from '../session/sessionContext';
import {OfflineNotice} from '../syncStatus/OfflineNotice';
import {useFormCompletion} from '../syncStatus/useFormCompletion';

const resolver = createFormResolver<{displayName: string; rank: string}, ProfilePatch>({
  schema: profileInputSchema,
});

export function ProfileFormScreen(): ReactElement {
  const {displayName, rank, email} = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({defaultValues: {displayName, rank: rank ?? ''}, resolver});
  const completeForm = useFormCompletion(form.formState.isDirty);

  async function saveProfile(profilePatch: ProfilePatch): Promise<void> {
    completeForm(await updateProfile({profilePatch}), 'Profile saved');
  }

  return (
    <FormScreen
      form={form}
      title="Your profile"
      subtitle={email}
      footer={<Button label="Save profile" onPress={form.handleSubmit(saveProfile)} />}>
      <OfflineNotice />
      <Card>
        <TextField
          name="displayName"
          label="Name"
          hint="Shown to your team, on your reports and in the audit log."
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          name="rank"
          label="Rank"
          placeholder="Optional, such as Chief engineer"
          autoCapitalize="sentences"
        />
      </Card>
    </FormScreen>
  );
}
