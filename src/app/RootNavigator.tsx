import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useStore} from 'react-redux';

import {MainTabs} from './MainTabs';
import {VesselDetailScreen} from './VesselDetailScreen';
import type {RootState} from './store';
import {PasswordFormScreen} from '../features/account/PasswordFormScreen';
import {ProfileFormScreen} from '../features/account/ProfileFormScreen';
import {AuditLogScreen} from '../features/auditLog/AuditLogScreen';
import {CiiDetailScreen} from '../features/compliance/CiiDetailScreen';
import {DcsDetailScreen} from '../features/compliance/DcsDetailScreen';
import {EtsDetailScreen} from '../features/compliance/EtsDetailScreen';
import {MonthReportsScreen} from '../features/compliance/MonthReportsScreen';
import {InviteFormScreen} from '../features/members/InviteFormScreen';
import {MemberFormScreen} from '../features/members/MemberFormScreen';
import {MembersScreen} from '../features/members/MembersScreen';
import {NoonReportDetailScreen} from '../features/noonReports/NoonReportDetailScreen';
import {NoonReportFormScreen} from '../features/noonReports/NoonReportFormScreen';
import {PeriodLockFormScreen} from '../features/periodLocks/PeriodLockFormScreen';
import {PeriodLocksScreen} from '../features/periodLocks/PeriodLocksScreen';
import {PhotoViewerScreen} from '../features/photos/PhotoViewerScreen';
import {CiiReductionFormScreen} from '../features/referenceTables/CiiReductionFormScreen';
import {CiiReferenceScreen} from '../features/referenceTables/CiiReferenceScreen';
import {CiiRowFormScreen} from '../features/referenceTables/CiiRowFormScreen';
import {EmissionFactorFormScreen} from '../features/referenceTables/EmissionFactorFormScreen';
import {EmissionFactorsScreen} from '../features/referenceTables/EmissionFactorsScreen';
import {SyncStatusScreen} from '../features/syncStatus/SyncStatusScreen';
import {VesselFormScreen} from '../features/vessels/VesselFormScreen';
import {VoyageFormScreen} from '../features/voyages/VoyageFormScreen';
import {useSync} from '../sync/SyncContext';
import {useTheme} from '../theme/useTheme';
import type {RootStackParams} from '../utils/routes';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Data that is older than this is refreshed when another screen gains focus. */
const MAX_DATA_AGE_MS = 30_000;

export function RootNavigator(): ReactElement {
  const {isDark, colors} = useTheme();
  const store = useStore<RootState>();
  const {refreshData} = useSync();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  function refreshStaleData(): void {
    // Every refresh includes the profile, so its age is the age of the last one.
    const refreshedAtMs = store.getState().responseCache.profile?.fetchedAtMs ?? 0;
    if (Math.abs(Date.now() - refreshedAtMs) > MAX_DATA_AGE_MS) {
      refreshData();
    }
  }

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onStateChange={refreshStaleData}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="VesselDetail" component={VesselDetailScreen} />
        <Stack.Screen name="NoonReportDetail" component={NoonReportDetailScreen} />
        <Stack.Screen name="DcsDetail" component={DcsDetailScreen} />
        <Stack.Screen name="MonthReports" component={MonthReportsScreen} />
        <Stack.Screen name="EtsDetail" component={EtsDetailScreen} />
        <Stack.Screen name="CiiDetail" component={CiiDetailScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="PeriodLocks" component={PeriodLocksScreen} />
        <Stack.Screen name="EmissionFactors" component={EmissionFactorsScreen} />
        <Stack.Screen name="CiiReference" component={CiiReferenceScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <Stack.Group
          screenOptions={{presentation: 'fullScreenModal', animation: 'slide_from_bottom'}}>
          <Stack.Screen name="VesselForm" component={VesselFormScreen} />
          <Stack.Screen name="VoyageForm" component={VoyageFormScreen} />
          <Stack.Screen name="NoonReportForm" component={NoonReportFormScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="PeriodLockForm" component={PeriodLockFormScreen} />
          <Stack.Screen name="MemberForm" component={MemberFormScreen} />
          <Stack.Screen name="InviteForm" component={InviteFormScreen} />
          <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
          <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
          <Stack.Screen name="EmissionFactorForm" component={EmissionFactorFormScreen} />
          <Stack.Screen name="CiiRowForm" component={CiiRowFormScreen} />
          <Stack.Screen name="CiiReductionForm" component={CiiReductionFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
