import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {PeriodLockRow} from './PeriodLockRow';
import {buildLockRows, type LockListRow} from './lockSections';
import {useVessels} from '../../api/cachedQueries';
import {type PeriodLock, useListLocksQuery} from '../../api/generated';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchInput} from '../../components/SearchInput';
import {SectionHeader} from '../../components/SectionHeader';
import {VirtualList} from '../../components/VirtualList';
import {YearPicker} from '../../components/YearPicker';
import {useSync} from '../../sync/SyncContext';
import {formatCount, formatNumber} from '../../utils/numberFormat';
import {getCurrentYear} from '../../utils/timeFormat';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

function LockList({locks, query}: {locks: PeriodLock[]; query: string}): ReactElement {
  const {refreshData} = useSync();
  const rows = useMemo(() => buildLockRows(locks, query), [locks, query]);

  function renderRow(row: LockListRow, index: number): ReactElement {
    return row.kind === 'header' ? (
      <View style={[styles.header, index > 0 && styles.laterHeader]}>
        <SectionHeader title={row.title} detail={formatNumber(row.vesselCount)} />
      </View>
    ) : (
      <CardSegment
        isFirst={rows[index - 1]?.kind !== 'vessel'}
        isLast={rows[index + 1]?.kind !== 'vessel'}>
        <PeriodLockRow lock={row.lock} />
      </CardSegment>
    );
  }

  if (rows.length > 0) {
    return <VirtualList rows={rows} renderRow={renderRow} onRefresh={refreshData} />;
  }
  return (
    <ScrollContent onRefresh={refreshData}>
      {locks.length === 0 ? (
        <EmptyState
          title="No vessels yet"
          message="Add a vessel in Fleet, then lock each of its finished years here."
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No vessel found"
          message={`No name matches “${query.trim()}”.`}
        />
      )}
    </ScrollContent>
  );
}

export function PeriodLocksScreen(): ReactElement {
  // A year is locked after it has ended, so the list starts on last year.
  const [year, setYear] = useState(getCurrentYear() - 1);
  const [query, setQuery] = useState('');
  const {data: vessels = []} = useVessels();
  const {currentData: locks, error} = useListLocksQuery({year});
  const knownYears = vessels.flatMap(vessel => [
    vessel.firstDataYear ?? year,
    ...vessel.lockedYears,
  ]);
  const lockedCount = locks?.filter(lock => lock.isLocked).length ?? 0;

  return (
    <Screen>
      <ScreenHeader
        title="Period locks"
        subtitle={
          locks?.length
            ? `${lockedCount} of ${formatCount(locks.length, 'vessel')} locked`
            : undefined
        }
        actions={
          <View style={styles.yearPicker}>
            <YearPicker
              isOnHeader
              year={year}
              firstYear={Math.min(year, ...knownYears)}
              onChange={setYear}
            />
          </View>
        }>
        {vessels.length > 0 && (
          <SearchInput isOnHeader value={query} onChange={setQuery} placeholder="Vessel name" />
        )}
      </ScreenHeader>
      <SyncBanner />
      {locks ? (
        <LockList locks={locks} query={query} />
      ) : (
        <QueryPlaceholder error={error} shape="rows" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  yearPicker: {marginRight: 8},
  header: {paddingBottom: 12},
  laterHeader: {paddingTop: 12},
});
