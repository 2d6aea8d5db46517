import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {VesselCard} from './VesselCard';
import {buildFleetRows, type FleetRow} from './fleetRows';
import {canManageCompany} from '../../../core/permissions/permissions';
import {useVessels} from '../../api/cachedQueries';
import type {Vessel} from '../../api/generated';
import {TextButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Layout';
import {Screen, ScrollContent} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {SearchInput} from '../../components/SearchInput';
import {SectionHeader} from '../../components/SectionHeader';
import {VirtualList} from '../../components/VirtualList';
import {useSync} from '../../sync/SyncContext';
import {sortByName} from '../../utils/nameOrder';
import {formatCount} from '../../utils/numberFormat';
import {useRootNavigation} from '../../utils/routes';
import {getCurrentYear} from '../../utils/timeFormat';
import {useCurrentUser} from '../session/sessionContext';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

function FleetList({vessels, query}: {vessels: Vessel[]; query: string}): ReactElement {
  const user = useCurrentUser();
  const {refreshData} = useSync();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const sortedVessels = useMemo(() => sortByName(vessels), [vessels]);
  const rows = buildFleetRows(sortedVessels, {user, query, isArchiveOpen});

  function renderRow(row: FleetRow): ReactElement {
    switch (row.kind) {
      case 'header':
        return (
          <View style={styles.header}>
            <SectionHeader title={row.title} detail={`CII ${getCurrentYear()}`} />
          </View>
        );
      case 'vessel':
        return (
          <View style={styles.vessel}>
            <VesselCard vessel={row.vessel} />
          </View>
        );
      case 'archiveToggle':
        return (
          <Row justify="center">
            <TextButton
              icon={Archive}
              label={`${isArchiveOpen ? 'Hide' : 'Show'} ${formatCount(row.vesselCount, 'archived vessel')}`}
              onPress={() => setIsArchiveOpen(!isArchiveOpen)}
            />
          </Row>
        );
    }
  }

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          title="No vessel found"
          message={`No name or IMO number matches “${query.trim()}”.`}
        />
      </ScrollContent>
    );
  }
  return <VirtualList rows={rows} renderRow={renderRow} onRefresh={refreshData} />;
}

export function FleetScreen(): ReactElement {
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const {refreshData} = useSync();
  const {data: vessels, error} = useVessels();
  const [query, setQuery] = useState('');
  const hasVessels = vessels !== undefined && vessels.length > 0;
  const canAdd = canManageCompany(user);
  const openVesselForm = (): void => navigation.navigate('VesselForm', {});

  return (
    <Screen>
      <TabHeader
        title="Fleet"
        subtitle={user.companyName}
        actions={
          hasVessels &&
          canAdd && (
            <IconButton
              isFilled
              icon={Plus}
              accessibilityLabel="Add vessel"
              onPress={openVesselForm}
            />
          )
        }>
        {hasVessels && (
          <SearchInput
            isOnHeader
            value={query}
            onChange={setQuery}
            placeholder="Name or IMO number"
          />
        )}
      </TabHeader>
      <SyncBanner />
      {!vessels && <QueryPlaceholder error={error} shape="rows" />}
      {hasVessels && <FleetList vessels={vessels} query={query} />}
      {vessels?.length === 0 && (
        <ScrollContent onRefresh={refreshData}>
          <EmptyState
            title="No vessels yet"
            message={
              canAdd
                ? 'Add a vessel and its crew can start filing noon reports. You will need its IMO number and tonnage.'
                : 'Vessels appear here as soon as a company admin adds them.'
            }
            action={
              canAdd
                ? {label: 'Add your first vessel', icon: Plus, onPress: openVesselForm}
                : undefined
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: 12}, vessel: {paddingBottom: 8}});
