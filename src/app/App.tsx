import type {AxiosInstance} from 'axios';
import {useFonts} from 'expo-font';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {type ReactElement, useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {FailureScreen} from './FailureScreen';
import {RootErrorBoundary} from './RootErrorBoundary';
import {SessionController, type SessionState} from './SessionController';
import {SignedInApp} from './SignedInApp';
import {AppToaster} from '../components/AppToaster';
import {DeviceContext, type DeviceServices} from '../device/DeviceServices';
import {SignInScreen} from '../features/session/SignInScreen';
import {fontAssets} from '../theme/typography';
import {createThemedStyles} from '../theme/useTheme';

interface SessionScreensProps {
  session: SessionState;
  controller: SessionController;
}

function SessionScreens({session, controller}: SessionScreensProps): ReactElement | null {
  switch (session.status) {
    case 'loading':
      return null;
    case 'signedOut':
      return <SignInScreen notice={session.notice} onSignIn={() => controller.signIn()} />;
    case 'storageUnreadable':
      return (
        <FailureScreen
          title="The phone’s storage cannot be read"
          message="Nothing was deleted. Free some space or restart the phone, then try again."
          onRetry={() => controller.restoreSession()}
        />
      );
    case 'signedIn':
      return <SignedInApp runtime={session.runtime} onSignOut={() => controller.signOut()} />;
  }
}

interface AppProps {
  device: DeviceServices;
  http: AxiosInstance;
}

export function App({device, http}: AppProps): ReactElement {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [session, setSession] = useState<SessionState>({status: 'loading'});
  const [controller] = useState(() => new SessionController(device, http, setSession));
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== 'loading';

  useEffect(() => {
    controller.restoreSession();
    return () => controller.stopSession();
  }, [controller]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <StatusBar style="light" />
            <RootErrorBoundary>
              {isReady && <SessionScreens session={session} controller={controller} />}
            </RootErrorBoundary>
            <AppToaster />
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({root: {flex: 1, backgroundColor: colors.header}}));
