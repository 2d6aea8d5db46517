import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {MIN_PASSWORD_LENGTH, passwordChangeSchema} from '../../../core/account/accountSchemas';
import {isApiError} from '../../api/failure';
import {type PasswordChange, useChangePasswordMutation} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import type {FieldProps} from '../../components/form/useField';
import {createFormResolver} from '../../utils/formResolver';
import {describeRuleCode} from '../../utils/issueMessages';
import {useCurrentUser} from '../session/sessionContext';
import {OfflineNotice} from '../syncStatus/OfflineNotice';
import {useFormCompletion} from '../syncStatus/useFormCompletion';

const resolver = createFormResolver<PasswordChange & {repeatedPassword: string}, PasswordChange>({
  schema: passwordChangeSchema,
  validateContext: ({newPassword, repeatedPassword}) => ({
    repeatedPassword: repeatedPassword === newPassword ? undefined : 'The two passwords differ',
  }),
});

function PasswordField(
  props: FieldProps & {autoComplete: 'current-password' | 'new-password'},
): ReactElement {
  return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordFormScreen(): ReactElement {
  const {email} = useCurrentUser();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    defaultValues: {currentPassword: '', newPassword: '', repeatedPassword: ''},
    resolver,
  });
  const completeForm = useFormCompletion(form.formState.isDirty);

  async function savePassword(passwordChange: PasswordChange): Promise<void> {
    const {error} = await changePassword({passwordChange});
    if (isApiError(error) && error.fieldErrors?.some(({code}) => code === 'wrong_password')) {
      const message = describeRuleCode('wrong_password');
      form.setError('currentPassword', {message}, {shouldFocus: true});
    } else {
      completeForm({error}, 'Password changed');
    }
  }

  return (
    <FormScreen
      form={form}
      title="Change password"
      subtitle={email}
      footer={<Button label="Save password" onPress={form.handleSubmit(savePassword)} />}>
      <OfflineNotice />
      <Card>
        <PasswordField
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
        <PasswordField
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
        />
        <PasswordField
          name="repeatedPassword"
          label="Repeat new password"
          autoComplete="new-password"
        />
      </Card>
      <Notice message="You stay signed in on this phone. Your other devices are signed out." />
    </FormScreen>
  );
}
