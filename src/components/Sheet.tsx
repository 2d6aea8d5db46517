import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {GUTTER} from '../theme/metrics';
import {createThemedStyles} from '../theme/useTheme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height, so that a filtered list does not resize the sheet. */
  isTall?: boolean;
  children: ReactNode;
}

/** A panel at the bottom of the screen, shown for as long as it is mounted. */
export function Sheet({title, onClose, isTall, children}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const spacing = {marginTop: insets.top + 32, paddingBottom: insets.bottom + 12};
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View aria-modal style={[styles.panel, isTall && styles.tall, spacing]}>
          <Row style={styles.header}>
            <AppText variant="heading" role="heading" isFlexible>
              {title}
            </AppText>
            <IconButton
              icon={X}
              color="textSecondary"
              accessibilityLabel="Dismiss"
              onPress={onClose}
            />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  panel: {
    flexShrink: 1,
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  tall: {flex: 1},
  header: {marginRight: -8},
}));
