import type {ReactElement} from 'react';
import {Provider} from 'react-redux';

import {OfflineDataLoader} from './OfflineDataLoader';
import {RootNavigator} from './RootNavigator';
import type {SessionRuntime} from './sessionRuntime';
import {ApiClientContext} from '../api/ApiClient';
import {useProfile} from '../api/cachedQueries';
import {Screen} from '../components/Screen';
import {TabHeader} from '../components/ScreenHeader';
import {CompanySetupScreen} from '../features/session/CompanySetupScreen';
import {CurrentUserProvider, SignOutContext} from '../features/session/sessionContext';
import {QueryPlaceholder} from '../features/syncStatus/QueryPlaceholder';
import {SyncContext} from '../sync/SyncContext';

function MembershipGate(): ReactElement {
  const {data: profile, error} = useProfile();
  if (!profile) {
    return (
      <Screen>
        <TabHeader title="Noonmark" />
        <QueryPlaceholder error={error} shape="rows" />
      </Screen>
    );
  }
  const {membership} = profile;
  if (!membership) {
    return <CompanySetupScreen profile={profile} />;
  }
  return (
    <CurrentUserProvider profile={profile} membership={membership}>
      <OfflineDataLoader />
      {/* A new role starts again at Fleet, because the open screen may no longer be allowed. */}
      <RootNavigator key={`${membership.companyId} ${membership.role}`} />
    </CurrentUserProvider>
  );
}

interface SignedInAppProps {
  runtime: SessionRuntime;
  onSignOut: () => Promise<void>;
}

export function SignedInApp({runtime, onSignOut}: SignedInAppProps): ReactElement {
  return (
    <Provider store={runtime.store}>
      <ApiClientContext value={runtime.client}>
        <SyncContext value={runtime.sync}>
          <SignOutContext value={onSignOut}>
            <MembershipGate />
          </SignOutContext>
        </SyncContext>
      </ApiClientContext>
    </Provider>
  );
}
