import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {InviteSheet} from './InviteSheet';
import {InviteRow, MemberRow} from './TeamListRows';
import {buildTeamRows, type Team, type TeamRow} from './teamRows';
import {useVessels} from '../../api/cachedQueries';
import {useListInvitesQuery, useListMembersQuery} from '../../api/generated';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchInput} from '../../components/SearchInput';
import {SectionHeader} from '../../components/SectionHeader';
import {VirtualList} from '../../components/VirtualList';
import {useSync} from '../../sync/SyncContext';
import type {ScreenProps} from '../../utils/routes';
import {useCurrentUser} from '../session/sessionContext';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

const MIN_SEARCHABLE_MEMBER_COUNT = 8;

function TeamList({team, query}: {team: Team; query: string}): ReactElement {
  const {refreshData} = useSync();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const selectedInvite = team.invites.find(({code}) => code === selectedCode);
  const rows = buildTeamRows(team, query);
  const isOnlyMember = team.members.length === 1 && team.invites.length === 0;

  function renderRow(row: TeamRow, index: number): ReactElement {
    if (row.kind === 'header') {
      return (
        <View style={[styles.header, index > 0 && styles.laterHeader]}>
          <SectionHeader title={row.title} />
        </View>
      );
    }
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {row.kind === 'member' ? (
          <MemberRow member={row.member} />
        ) : (
          <InviteRow invite={row.invite} onPress={() => setSelectedCode(row.invite.code)} />
        )}
      </CardSegment>
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          title="Nobody found"
          message={`No name, role or vessel matches “${query.trim()}”.`}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <VirtualList
        rows={rows}
        renderRow={renderRow}
        onRefresh={refreshData}
        footer={
          isOnlyMember ? (
            <EmptyState
              icon={Users}
              title="Just you so far"
              message="Invite officers to file noon reports, and office staff to read the results."
            />
          ) : undefined
        }
      />
      {selectedInvite && (
        <InviteSheet invite={selectedInvite} onClose={() => setSelectedCode(null)} />
      )}
    </>
  );
}

export function MembersScreen({navigation}: ScreenProps<'Members'>): ReactElement {
  const {companyName} = useCurrentUser();
  const queryOptions = {refetchOnMountOrArgChange: true};
  const {data: members, error: membersError} = useListMembersQuery(undefined, queryOptions);
  const {data: invites, error: invitesError} = useListInvitesQuery(undefined, queryOptions);
  const {data: vessels = []} = useVessels();
  const [query, setQuery] = useState('');
  const isSearchable = query !== '' || (members?.length ?? 0) >= MIN_SEARCHABLE_MEMBER_COUNT;

  return (
    <Screen>
      <ScreenHeader title="Team" subtitle={companyName}>
        {isSearchable && (
          <SearchInput
            isOnHeader
            value={query}
            onChange={setQuery}
            placeholder="Name, role or vessel"
          />
        )}
      </ScreenHeader>
      <SyncBanner />
      {members && invites ? (
        <>
          <TeamList team={{members, invites, vessels}} query={query} />
          <BottomBar>
            <Button
              icon={UserPlus}
              label="Invite someone"
              onPress={() => navigation.navigate('InviteForm')}
            />
          </BottomBar>
        </>
      ) : (
        <QueryPlaceholder error={membersError ?? invitesError} shape="rows" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: 12}, laterHeader: {paddingTop: 12}});
