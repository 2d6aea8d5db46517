import {LinearGradient} from 'expo-linear-gradient';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SeaScene} from './SeaScene';
import {AppText, Caption} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Row, Stack} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Logo} from '../../components/artwork/Logo';
import {lightColors} from '../../theme/colors';

const NOTICE_MESSAGES = {
  sessionExpired: 'Your session has ended. Sign in again, and anything unsent will be sent.',
  signInFailed: 'Sign-in did not finish. Check your connection and try again.',
  credentialsUnreadable: 'Your saved sign-in could not be read. Sign in again.',
  credentialsUnwritable: 'This phone could not store your sign-in. Free some space and try again.',
};

const SKY_COLORS = [lightColors.header, '#103C5E'] as const;

export type SignInNotice = keyof typeof NOTICE_MESSAGES;

interface SignInScreenProps {
  notice?: SignInNotice;
  onSignIn: () => Promise<void>;
}

export function SignInScreen({notice, onSignIn}: SignInScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <LinearGradient colors={SKY_COLORS} style={[styles.sky, {paddingTop: insets.top + 24}]}>
        <Stack gap={12} justify="center" style={styles.introduction}>
          <Logo width={72} />
          <AppText variant="display" color="onHeader" role="heading" style={styles.name}>
            Noonmark
          </AppText>
          <AppText color="onHeaderSecondary" style={styles.tagline}>
            {'File the noon report once.\nIMO DCS, EU ETS and CII follow.'}
          </AppText>
        </Stack>
        <View style={styles.spacer} />
        <View aria-hidden style={styles.sea}>
          <SeaScene />
        </View>
      </LinearGradient>
      <Stack gap={12} style={[styles.actions, {paddingBottom: insets.bottom + 20}]}>
        {notice && <Notice tone="warning" message={NOTICE_MESSAGES[notice]} />}
        <Button variant="accent" label="Continue with your account" onPress={onSignIn} />
        <Row gap={6} justify="center">
          <Icon icon={Lock} size={14} color="onHeaderSecondary" />
          <Caption color="onHeaderSecondary">Your data is never shared with third parties</Caption>
        </Row>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: lightColors.header},
  content: {flexGrow: 1},
  sky: {flexGrow: 1},
  introduction: {flexGrow: 1, paddingHorizontal: 28},
  spacer: {flexGrow: 1},
  name: {fontSize: 40, lineHeight: 48},
  tagline: {fontSize: 18, lineHeight: 27},
  sea: {width: '100%', aspectRatio: 390 / 170, marginBottom: -1},
  actions: {paddingHorizontal: 24, paddingTop: 20},
});
