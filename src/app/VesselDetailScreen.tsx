import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import FilePen from 'lucide-react-native/icons/file-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';

import {VesselTabBar} from './VesselTabBar';
import {canManageCompany} from '../../core/permissions/permissions';
import {useVessel} from '../api/cachedQueries';
import {Button} from '../components/Button';
import {IconButton} from '../components/IconButton';
import {PillButton} from '../components/PillButton';
import {BottomBar, Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {ComplianceTab} from '../features/compliance/ComplianceTab';
import {NoonReportsTab} from '../features/noonReports/NoonReportsTab';
import {useReportDraftParams} from '../features/noonReports/useReportDraftParams';
import {useCurrentUser} from '../features/session/sessionContext';
import {PlaceholderScreen} from '../features/syncStatus/QueryPlaceholder';
import {useCanAddRecords} from '../features/vessels/useCanAddRecords';
import {CurrentVoyageCard} from '../features/voyages/CurrentVoyageCard';
import {VoyagesTab} from '../features/voyages/VoyagesTab';
import {useVoyages} from '../features/voyages/useVoyages';
import {formatRoute, formatVesselIdentity} from '../utils/labels';
import type {ScreenProps, VesselTabName} from '../utils/routes';

const Tabs = createMaterialTopTabNavigator<Record<VesselTabName, undefined>>();

export function VesselDetailScreen({route, navigation}: ScreenProps<'VesselDetail'>): ReactElement {
  const {vesselId, tab: initialTab = 'NoonReports', year} = route.params;
  const user = useCurrentUser();
  const {data: vessel, error} = useVessel(vesselId);
  const {data: voyages = []} = useVoyages(vesselId);
  const canAdd = useCanAddRecords(vessel);
  const draftParams = useReportDraftParams(vesselId);
  const [activeTab, setActiveTab] = useState(initialTab);
  if (!vessel) {
    return <PlaceholderScreen title="Vessel" error={error} />;
  }

  // The results need the height, so on their tab the voyage and the button move into the title row.
  const isCompact = activeTab === 'Compliance';
  const currentVoyage = voyages[0]?.record;
  const identity = `${vessel.isArchived ? 'Archived · ' : ''}${formatVesselIdentity(vessel)}`;
  const addReport = {
    icon: draftParams ? FilePen : Plus,
    accessibilityLabel: draftParams ? 'Finish your draft report' : 'Add noon report',
    onPress: () => navigation.navigate('NoonReportForm', draftParams ?? {vesselId}),
  };

  return (
    <Screen>
      <ScreenHeader
        title={vessel.name}
        subtitle={isCompact && currentVoyage ? formatRoute(currentVoyage) : identity}
        actions={
          <>
            {canAdd && isCompact && <PillButton isOnHeader label="Report" {...addReport} />}
            {canManageCompany(user) && (
              <IconButton
                icon={Pencil}
                accessibilityLabel="Edit vessel"
                onPress={() => navigation.navigate('VesselForm', {vesselId})}
              />
            )}
          </>
        }>
        {!isCompact && <CurrentVoyageCard vessel={vessel} voyages={voyages} />}
      </ScreenHeader>
      <Tabs.Navigator
        initialRouteName={initialTab}
        backBehavior="none"
        tabBar={props => <VesselTabBar {...props} />}
        screenOptions={{lazy: true}}
        screenListeners={({route: tabRoute}) => ({focus: () => setActiveTab(tabRoute.name)})}>
        <Tabs.Screen name="Voyages">{() => <VoyagesTab vessel={vessel} />}</Tabs.Screen>
        <Tabs.Screen name="NoonReports" options={{title: 'Noon Reports'}}>
          {() => <NoonReportsTab vessel={vessel} />}
        </Tabs.Screen>
        <Tabs.Screen name="Compliance">
          {() => <ComplianceTab vessel={vessel} initialYear={year} />}
        </Tabs.Screen>
      </Tabs.Navigator>
      {canAdd && !isCompact && (
        <BottomBar>
          <Button label={addReport.accessibilityLabel} {...addReport} />
        </BottomBar>
      )}
    </Screen>
  );
}
