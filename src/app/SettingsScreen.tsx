import Constants from 'expo-constants';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';

import {canManageCompany} from '../../core/permissions/permissions';
import {Caption} from '../components/AppText';
import {ListCard} from '../components/Card';
import {ListRow} from '../components/ListRow';
import {Screen, ScrollContent} from '../components/Screen';
import {TabHeader} from '../components/ScreenHeader';
import {SectionHeader} from '../components/SectionHeader';
import {ProfileCard} from '../features/account/ProfileCard';
import {AccountActions} from '../features/session/AccountActions';
import {useCurrentUser} from '../features/session/sessionContext';
import {SyncBanner, useSyncSummary} from '../features/syncStatus/SyncBanner';
import {useSync} from '../sync/SyncContext';
import {useRootNavigation} from '../utils/routes';

function AdminSections(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <SectionHeader title="Company" />
      <ListCard>
        <ListRow
          icon={Users}
          title="Team"
          subtitle="Members, roles and invites"
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          icon={Lock}
          title="Period locks"
          subtitle="Freeze a year for the verifier"
          onPress={() => navigation.navigate('PeriodLocks')}
        />
        <ListRow
          icon={ScrollText}
          title="Audit log"
          subtitle="Who changed what, and when"
          onPress={() => navigation.navigate('AuditLog')}
        />
      </ListCard>
      <SectionHeader title="Reference tables" />
      <ListCard>
        <ListRow
          icon={Fuel}
          title="Emission factors"
          subtitle="Fuels and their CO₂ per tonne"
          onPress={() => navigation.navigate('EmissionFactors')}
        />
        <ListRow
          icon={Gauge}
          title="CII reference"
          subtitle="Lines, ratings and reductions"
          onPress={() => navigation.navigate('CiiReference', {})}
        />
      </ListCard>
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const {refreshData} = useSync();
  const syncSummary = useSyncSummary();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <SyncBanner />
      <ScrollContent onRefresh={refreshData}>
        <ProfileCard />
        <ListCard>
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => navigation.navigate('PasswordForm')}
          />
          <ListRow
            icon={syncSummary?.icon ?? CloudCheck}
            tone={syncSummary?.tone ?? 'success'}
            title="Sync"
            subtitle={syncSummary?.text ?? 'Everything is sent'}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </ListCard>
        {canManageCompany(user) && <AdminSections />}
        <SectionHeader title="Account" />
        <AccountActions />
        <Caption align="center">Noonmark {Constants.expoConfig?.version}</Caption>
      </ScrollContent>
    </Screen>
  );
}
