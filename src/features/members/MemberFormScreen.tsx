import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {AccessFields} from './AccessFields';
import {ResetCodeRow} from './ResetCodeRow';
import {buildAccessPatch, type MemberAccess} from './memberAccess';
import {memberAccessSchema} from '../../../core/account/accountSchemas';
import {
  type Member,
  useDeleteMemberMutation,
  useListMembersQuery,
  useUpdateMemberMutation,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card, ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {FormScreen} from '../../components/form/FormScreen';
import {type Confirmation, useDevice} from '../../device/DeviceServices';
import {createFormResolver} from '../../utils/formResolver';
import type {ScreenProps} from '../../utils/routes';
import {PersonSummary} from '../account/PersonSummary';
import {useCurrentUser} from '../session/sessionContext';
import {OfflineNotice} from '../syncStatus/OfflineNotice';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {useFormCompletion} from '../syncStatus/useFormCompletion';

const TITLE = 'Team member';

const SELF_DEMOTION_CONFIRMATION: Confirmation = {
  title: 'Give up your admin role?',
  message: 'Only another admin can give it back to you.',
  confirmLabel: 'Change my role',
  isDestructive: true,
};

const resolver = createFormResolver<MemberAccess, MemberAccess>({schema: memberAccessSchema});

function MemberForm({member, isLastAdmin}: {member: Member; isLastAdmin: boolean}): ReactElement {
  const {userId, displayName, role, vesselIds} = member;
  const user = useCurrentUser();
  const {requestConfirmation} = useDevice();
  const [updateMember] = useUpdateMemberMutation();
  const [deleteMember] = useDeleteMemberMutation();
  const form = useForm({
    values: {role, vesselIds},
    resetOptions: {keepDirtyValues: true},
    resolver,
  });
  const completeForm = useFormCompletion(form.formState.isDirty);
  const isCurrentUser = userId === user.userId;

  async function saveMember(access: MemberAccess): Promise<void> {
    const memberPatch = buildAccessPatch(member, access);
    const isSelfDemotion = isCurrentUser && memberPatch.role !== undefined;
    if (!isSelfDemotion || (await requestConfirmation(SELF_DEMOTION_CONFIRMATION))) {
      completeForm(await updateMember({userId, memberPatch}), 'Member saved');
    }
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: isCurrentUser ? `Leave ${user.companyName}?` : `Remove ${displayName}?`,
      message:
        'Access ends at once. Filed reports stay with the company, but any still waiting on the phone cannot be sent.',
      confirmLabel: isCurrentUser ? 'Leave' : 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      const successText = isCurrentUser ? 'You left the company' : 'Member removed';
      completeForm(await deleteMember({userId}), successText);
    }
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={user.companyName}
      footer={
        !isLastAdmin && <Button label="Save member" onPress={form.handleSubmit(saveMember)} />
      }>
      {!isLastAdmin && <OfflineNotice />}
      <Card>
        <PersonSummary person={member} />
      </Card>
      {isLastAdmin ? (
        <Notice
          tone="primary"
          icon={ShieldCheck}
          title="You are the only admin."
          message="Make someone else an admin before you change your role or leave the company."
        />
      ) : (
        <>
          <AccessFields storedVesselIds={vesselIds} />
          <ListCard>
            {!isCurrentUser && <ResetCodeRow member={member} />}
            <ListRow
              icon={UserMinus}
              tone="danger"
              title={isCurrentUser ? 'Leave company' : 'Remove from company'}
              hasChevron={false}
              onPress={confirmRemoval}
            />
          </ListCard>
        </>
      )}
    </FormScreen>
  );
}

export function MemberFormScreen({route}: ScreenProps<'MemberForm'>): ReactElement {
  const {data: members, error} = useListMembersQuery();
  const member = members?.find(({userId}) => userId === route.params.userId);
  if (!members || !member) {
    return (
      <PlaceholderScreen isModal title={TITLE} error={members ? {code: 'not_found'} : error} />
    );
  }
  const adminCount = members.filter(({role}) => role === 'admin').length;
  return <MemberForm member={member} isLastAdmin={member.role === 'admin' && adminCount === 1} />;
}
