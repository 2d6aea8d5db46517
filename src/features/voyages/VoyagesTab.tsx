import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {VoyageCard} from './VoyageCard';
import {useVoyages} from './useVoyages';
import type {Vessel} from '../../api/generated';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import {ScrollContent} from '../../components/Screen';
import {VirtualList} from '../../components/VirtualList';
import {useSync} from '../../sync/SyncContext';
import {useRootNavigation} from '../../utils/routes';
import {PageFooter} from '../syncStatus/PageFooter';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {useCanAddRecords} from '../vessels/useCanAddRecords';

export function VoyagesTab({vessel}: {vessel: Vessel}): ReactElement {
  const navigation = useRootNavigation();
  const {refreshData} = useSync();
  const canAdd = useCanAddRecords(vessel);
  const {data: voyages, error, paging} = useVoyages(vessel.id);

  function openForm(voyageId?: string, isClosing?: boolean): void {
    navigation.navigate('VoyageForm', {vesselId: vessel.id, voyageId, isClosing});
  }
  const newVoyageAction = {label: 'New voyage', icon: Plus, onPress: () => openForm()};

  if (!voyages) {
    return <QueryPlaceholder error={error} shape="rows" />;
  }
  const latestVoyage = voyages[0]?.record;
  if (!latestVoyage) {
    return (
      <ScrollContent onRefresh={refreshData}>
        <EmptyState
          title="No voyages yet"
          message="A voyage runs from one port to the next, and holds the noon reports."
          action={canAdd ? newVoyageAction : undefined}
        />
      </ScrollContent>
    );
  }

  const actions = (
    <Row canWrap style={styles.actions}>
      {latestVoyage.arrivalTime === null && (
        <Button
          variant="secondary"
          isCompact
          isFlexible
          icon={Flag}
          label="Close voyage"
          onPress={() => openForm(latestVoyage.id, true)}
        />
      )}
      <Button variant="secondary" isCompact isFlexible {...newVoyageAction} />
    </Row>
  );
  return (
    <VirtualList
      rows={voyages.map(voyage => ({key: voyage.record.id, voyage}))}
      renderRow={({key, voyage}) => (
        <View style={styles.row}>
          <VoyageCard
            voyage={voyage}
            voyages={voyages}
            vessel={vessel}
            onPress={() => openForm(key)}
          />
        </View>
      )}
      header={canAdd ? actions : undefined}
      footer={<PageFooter paging={paging} />}
      onRefresh={refreshData}
      onEndReached={paging.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({actions: {paddingBottom: 12}, row: {paddingBottom: 8}});
