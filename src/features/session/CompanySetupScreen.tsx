import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {SafeAreaView} from 'react-native-safe-area-context';

import {AccountActions} from './AccountActions';
import {companyInputSchema, inviteRedemptionSchema} from '../../../core/account/accountSchemas';
import {describeFailure, showFailureToast} from '../../api/failureMessages';
import {type Profile, useCreateCompanyMutation, useRedeemInviteMutation} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {FormScrollView} from '../../components/form/FormScrollView';
import {TextField} from '../../components/form/TextField';
import {useSync} from '../../sync/SyncContext';
import {createFormResolver} from '../../utils/formResolver';

function JoinCompanyCard(): ReactElement {
  const [redeemInvite] = useRedeemInviteMutation();
  const {refreshData} = useSync();
  const form = useForm({
    defaultValues: {code: ''},
    resolver: createFormResolver<{code: string}, {code: string}>({schema: inviteRedemptionSchema}),
  });

  const joinCompany = form.handleSubmit(async inviteRedemption => {
    const {error} = await redeemInvite({inviteRedemption});
    if (error?.code === 'invite_invalid') {
      form.setError('code', {message: describeFailure(error).title});
    } else {
      await (error ? showFailureToast(error) : refreshData());
    }
  });

  return (
    <FormProvider {...form}>
      <Card>
        <CardHeader title="Join your company" />
        <AppText color="textSecondary">
          Enter the 8-character code that your admin gave you.
        </AppText>
        <TextField
          name="code"
          label="Invite code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Button label="Join company" onPress={joinCompany} />
      </Card>
    </FormProvider>
  );
}

function CreateCompanyCard(): ReactElement {
  const [createCompany] = useCreateCompanyMutation();
  const {refreshData} = useSync();
  const form = useForm({
    defaultValues: {name: ''},
    resolver: createFormResolver<{name: string}, {name: string}>({schema: companyInputSchema}),
  });

  const saveCompany = form.handleSubmit(async companyInput => {
    const {error} = await createCompany({companyInput});
    await (error ? showFailureToast(error) : refreshData());
  });

  return (
    <FormProvider {...form}>
      <Card>
        <CardHeader title="Or start a new company" />
        <AppText color="textSecondary">
          You become its admin, and can add vessels and people.
        </AppText>
        <TextField name="name" label="Company name" autoCapitalize="words" />
        <Button variant="secondary" label="Create company" onPress={saveCompany} />
      </Card>
    </FormProvider>
  );
}

export function CompanySetupScreen({profile}: {profile: Profile}): ReactElement {
  return (
    <Screen>
      <TabHeader title="Welcome aboard" subtitle={profile.email} />
      <FormScrollView>
        <JoinCompanyCard />
        <CreateCompanyCard />
        <SafeAreaView edges={['bottom']}>
          <AccountActions />
        </SafeAreaView>
      </FormScrollView>
    </Screen>
  );
}
