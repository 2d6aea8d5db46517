import {createContext, type ReactElement, type ReactNode, useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import {GUTTER} from '../../theme/metrics';

/** Keeps the focused field and its error above the keyboard's toolbar. */
const KEYBOARD_CLEARANCE = 104;

export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

export function FormScrollView({children}: {children: ReactNode}): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((field: View): void => {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({y: Math.max(0, top - 4 * GUTTER)});
      });
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({scrollView: {flex: 1}, content: {gap: 12, padding: GUTTER}});
