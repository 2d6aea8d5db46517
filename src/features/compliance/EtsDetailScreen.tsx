import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {DetailNotices} from './ResultNotices';
import {EtsCard} from './ets/EtsCard';
import {EtsLegRow} from './ets/EtsLegRow';
import {useCompliance} from '../../api/cachedQueries';
import type {Compliance} from '../../api/generated';
import {CardSegment} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Stack} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {VirtualList} from '../../components/VirtualList';
import {useSync} from '../../sync/SyncContext';
import {formatNumber} from '../../utils/numberFormat';
import type {ScreenProps} from '../../utils/routes';
import {formatLongDate} from '../../utils/timeFormat';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

/** The result, then its voyages and port stays, newest first. */
function EtsLegList({compliance}: {compliance: Compliance}): ReactElement {
  const {vesselId, year, ets} = compliance;
  const {refreshData} = useSync();
  const rows = useMemo(() => {
    const legs = ets.isInScope ? ets.voyages : [];
    return legs.map(leg => ({key: `${leg.voyageId} ${leg.kind}`, leg})).reverse();
  }, [ets]);

  return (
    <VirtualList
      rows={rows}
      onRefresh={refreshData}
      header={
        <Stack gap={12} style={styles.header}>
          <DetailNotices compliance={compliance} />
          <EtsCard ets={ets}>
            <DetailRow label="Surrender by" value={formatLongDate(ets.surrenderDate)} />
          </EtsCard>
          {rows.length > 0 && (
            <SectionHeader title="Voyages and port stays" detail={formatNumber(rows.length)} />
          )}
        </Stack>
      }
      renderRow={({leg}, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <EtsLegRow leg={leg} vesselId={vesselId} year={year} />
        </CardSegment>
      )}
    />
  );
}

export function EtsDetailScreen({route}: ScreenProps<'EtsDetail'>): ReactElement {
  const {vesselId, year} = route.params;
  const {data: compliance, error} = useCompliance(vesselId, year);
  return (
    <Screen>
      <ScreenHeader title={`EU ETS ${year}`} subtitle={compliance?.vessel.name} />
      <SyncBanner />
      {compliance ? (
        <EtsLegList compliance={compliance} />
      ) : (
        <QueryPlaceholder error={error} shape="cards" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: 12}});
