import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {InviteDetails} from './InviteDetails';
import {formatOneTimeCode} from './codeMessages';
import {type Invite, useDeleteInviteMutation} from '../../api/generated';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useDevice} from '../../device/DeviceServices';
import {showResultToast} from '../syncStatus/useFormCompletion';

interface InviteSheetProps {
  invite: Invite;
  onClose: () => void;
}

export function InviteSheet({invite, onClose}: InviteSheetProps): ReactElement {
  const {requestConfirmation} = useDevice();
  const [deleteInvite] = useDeleteInviteMutation();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Revoke ${formatOneTimeCode(invite.code)}?`,
      message: 'Nobody can join with this code afterwards.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      showResultToast(await deleteInvite({code: invite.code}), 'Invite revoked');
      // Also after a failure, because the sheet would cover the toast.
      onClose();
    }
  }

  return (
    <Sheet title="Invite code" onClose={onClose}>
      <ScrollView>
        <InviteDetails invite={invite} />
      </ScrollView>
      <Button variant="danger" icon={Trash} label="Revoke invite" onPress={confirmRevocation} />
    </Sheet>
  );
}
