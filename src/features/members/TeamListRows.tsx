import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AccessSummary} from './AccessSummary';
import {formatOneTimeCode} from './codeMessages';
import type {Invite, Member} from '../../api/generated';
import {ListRow} from '../../components/ListRow';
import {useRootNavigation} from '../../utils/routes';
import {formatDateTime} from '../../utils/timeFormat';
import {PersonAvatar} from '../account/PersonAvatar';
import {useCurrentUser} from '../session/sessionContext';

export function MemberRow({member}: {member: Member}): ReactElement {
  const {userId, displayName} = member;
  const navigation = useRootNavigation();
  const isCurrentUser = useCurrentUser().userId === userId;
  return (
    <ListRow
      leading={<PersonAvatar name={displayName} />}
      title={isCurrentUser ? `${displayName} (you)` : displayName}
      subtitle={member.rank ?? member.email}
      onPress={() => navigation.navigate('MemberForm', {userId})}>
      <View style={styles.access}>
        <AccessSummary access={member} />
      </View>
    </ListRow>
  );
}

export function InviteRow({invite, onPress}: {invite: Invite; onPress: () => void}): ReactElement {
  return (
    <ListRow
      icon={Ticket}
      tone="neutral"
      title={formatOneTimeCode(invite.code)}
      subtitle={`Expires ${formatDateTime(invite.expiresAt)}`}
      onPress={onPress}>
      <View style={styles.access}>
        <AccessSummary access={invite} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({access: {alignSelf: 'stretch', marginTop: 6}});
