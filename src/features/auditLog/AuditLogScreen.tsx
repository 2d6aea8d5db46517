import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AuditEntryRow} from './AuditEntryRow';
import {type AuditRow, buildAuditRows} from './auditRows';
import {formatHeadline} from './entryHeadline';
import {useAuditEntries} from './useAuditEntries';
import {useExpandedEntries} from './useExpandedEntries';
import {useVessels} from '../../api/cachedQueries';
import type {AuditEntry} from '../../api/generated';
import type {Paging} from '../../api/paging';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {OptionSheet} from '../../components/OptionSheet';
import {PillButton} from '../../components/PillButton';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {VirtualList} from '../../components/VirtualList';
import {useSync} from '../../sync/SyncContext';
import {formatVesselIdentity} from '../../utils/labels';
import {sortByName} from '../../utils/nameOrder';
import {formatClockTime} from '../../utils/timeFormat';
import {PageFooter} from '../syncStatus/PageFooter';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

const UNFILTERED_LABEL = 'Whole company';

function AuditList({entries, paging}: {entries: AuditEntry[]; paging: Paging}): ReactElement {
  const {refreshData} = useSync();
  const getExpansionProps = useExpandedEntries();
  const rows = useMemo(() => buildAuditRows(entries), [entries]);

  function renderRow(row: AuditRow, index: number): ReactElement {
    if (row.kind === 'day') {
      return (
        <View style={[styles.day, index > 0 && styles.laterDay]}>
          <SectionHeader title={row.title} />
        </View>
      );
    }
    const {entry, isFirst, isLast} = row;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <AuditEntryRow
          entry={entry}
          headline={formatHeadline(entry)}
          caption={[entry.vesselName, formatClockTime(entry.at)].filter(Boolean).join(' · ')}
          {...getExpansionProps(entry.id)}
        />
      </CardSegment>
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollContent onRefresh={refreshData}>
        <EmptyState
          icon={ScrollText}
          title="No changes yet"
          message="Every change to a vessel, its voyages and its reports appears here."
        />
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      rows={rows}
      renderRow={renderRow}
      footer={<PageFooter paging={paging} />}
      onRefresh={refreshData}
      onEndReached={paging.loadNextPage}
    />
  );
}

export function AuditLogScreen(): ReactElement {
  const [vesselId, setVesselId] = useState<string>();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const {data: vessels = []} = useVessels();
  const {data: entries, error, paging} = useAuditEntries({vessel: vesselId});
  const vesselName = vessels.find(({id}) => id === vesselId)?.name ?? 'Deleted vessel';

  return (
    <Screen>
      <ScreenHeader
        title="Audit log"
        subtitle={vesselId === undefined ? UNFILTERED_LABEL : vesselName}
        actions={
          <View style={styles.filter}>
            <PillButton
              isOnHeader
              label="Vessel"
              accessibilityLabel="Filter by vessel"
              trailingIcon={ChevronDown}
              onPress={() => setIsFilterOpen(true)}
            />
          </View>
        }
      />
      <SyncBanner />
      {entries ? (
        <AuditList key={vesselId} entries={entries} paging={paging} />
      ) : (
        <QueryPlaceholder error={error} shape="rows" />
      )}
      {isFilterOpen && (
        <OptionSheet
          title="Show changes for"
          options={[
            {value: undefined, label: UNFILTERED_LABEL},
            ...sortByName(vessels).map(vessel => ({
              value: vessel.id,
              label: vessel.name,
              description: formatVesselIdentity(vessel),
              keywords: vessel.imoNumber,
            })),
          ]}
          selectedValues={[vesselId]}
          onSelect={setVesselId}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: {paddingBottom: 12},
  laterDay: {paddingTop: 12},
  filter: {marginRight: 8},
});
