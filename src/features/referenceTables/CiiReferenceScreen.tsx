import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import {ReductionFactorsCard} from './cii/ReductionFactorsCard';
import {ShipTypeSection} from './cii/ShipTypeSection';
import {VersionNotice} from './cii/VersionNotice';
import {VersionPicker} from './cii/VersionPicker';
import type {CiiRows} from './cii/ciiRows';
import {SHIP_TYPES} from '../../../core/vessel/vesselSchemas';
import {useGetCiiReferenceQuery} from '../../api/generated';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useSync} from '../../sync/SyncContext';
import {SHIP_TYPE_LABELS} from '../../utils/labels';
import type {ScreenProps} from '../../utils/routes';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

function TableSections({rows, isEditable}: {rows: CiiRows; isEditable: boolean}): ReactElement {
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Gauge}
        title="No rows"
        message="A vessel gets a CII rating only if its ship type has a row."
      />
    );
  }
  const missingTypes = SHIP_TYPES.filter(type => !rows.some(row => row.shipType === type));
  return (
    <>
      <ReductionFactorsCard rows={rows} isEditable={isEditable} />
      {SHIP_TYPES.map(shipType => (
        <ShipTypeSection key={shipType} shipType={shipType} rows={rows} isEditable={isEditable} />
      ))}
      {missingTypes.length > 0 && (
        <Notice
          title="Ship types with no row get no rating:"
          message={`${missingTypes.map(type => SHIP_TYPE_LABELS[type]).join(', ')}.`}
        />
      )}
    </>
  );
}

export function CiiReferenceScreen({route, navigation}: ScreenProps<'CiiReference'>): ReactElement {
  const {version} = route.params;
  const {refreshData} = useSync();
  const {data: currentTable} = useGetCiiReferenceQuery({});
  const {currentData: table, error} = useGetCiiReferenceQuery({version});
  const isCurrent = table !== undefined && table.version === currentTable?.version;
  const showVersion = (value?: number): void => navigation.setParams({version: value});

  return (
    <Screen>
      <ScreenHeader
        title="CII reference"
        subtitle={table && `Version ${table.version} · ${isCurrent ? 'in use' : 'replaced'}`}
        actions={
          currentTable && (
            <VersionPicker
              version={version}
              currentVersion={currentTable.version}
              onSelect={showVersion}
            />
          )
        }
      />
      <SyncBanner />
      {table && currentTable ? (
        <ScrollContent key={version} onRefresh={refreshData}>
          <VersionNotice
            displayedTable={table}
            currentTable={currentTable}
            onShowCurrent={() => showVersion()}
          />
          <TableSections rows={table.rows} isEditable={isCurrent} />
        </ScrollContent>
      ) : (
        <QueryPlaceholder error={error} shape="cards" />
      )}
      {isCurrent && (
        <BottomBar>
          <Button
            icon={Plus}
            label="Add row"
            onPress={() => navigation.navigate('CiiRowForm', {})}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
