import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';

import {useSignOut} from './sessionContext';
import {useApiClient} from '../../api/ApiClient';
import {showFailureToast} from '../../api/failureMessages';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useDevice} from '../../device/DeviceServices';
import {selectQueueItems} from '../../sync/queueSlice';
import {formatCount} from '../../utils/numberFormat';
import {useAppSelector} from '../../utils/storeHooks';

/** The rows for signing out and for deleting the account. */
export function AccountActions(): ReactElement {
  const device = useDevice();
  const client = useApiClient();
  const signOut = useSignOut();
  const unsentCount = useAppSelector(selectQueueItems).length;
  const unsentItems = formatCount(unsentCount, 'unsent item');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await device.requestConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${unsentItems} will be kept on this phone for this account, and sent when you sign in again. Signing in needs a connection.`
          : 'Signing in again needs a connection.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  async function confirmAccountDeletion(): Promise<void> {
    const unsentWarning =
      unsentCount > 0 ? ` ${unsentItems} on this phone will never be sent.` : '';
    const isConfirmed = await device.requestConfirmation({
      title: 'Delete your account?',
      message: `Your name, email and password are erased for good. Reports that you filed stay with the company, without your name.${unsentWarning}`,
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Not an RTK Query mutation, which would refetch every query with the deleted session.
    const {error} = await client.sendRequest({url: '/me', method: 'DELETE'});
    await (error ? showFailureToast(error) : signOut());
  }

  return (
    <ListCard>
      <ListRow icon={LogOut} title="Sign out" hasChevron={false} onPress={confirmSignOut} />
      <ListRow
        icon={Trash}
        tone="danger"
        title="Delete account"
        hasChevron={false}
        onPress={confirmAccountDeletion}
      />
    </ListCard>
  );
}
