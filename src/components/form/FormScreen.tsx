import type {ReactElement, ReactNode} from 'react';
import {type FieldValues, FormProvider, type UseFormReturn} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {KeyboardToolbar, useKeyboardState} from 'react-native-keyboard-controller';

import {FormScrollView} from './FormScrollView';
import {useRevalidation} from './useRevalidation';
import {BottomBar, Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';

/** Previous, Next and Done above the keyboard. It waits off screen, where a screen reader must skip it. */
function FormToolbar(): ReactElement {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <View aria-hidden={!isKeyboardVisible} style={styles.toolbarArea}>
      <KeyboardToolbar />
    </View>
  );
}

interface FormScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal form. The fields inside it find `form` through context. */
export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
): ReactElement {
  const {form, title, subtitle, headerActions, footer, children} = props;
  useRevalidation(form);
  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader isModal title={title} subtitle={subtitle} actions={headerActions} />
        <FormScrollView>{children}</FormScrollView>
        {footer && <BottomBar>{footer}</BottomBar>}
        <FormToolbar />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  toolbarArea: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none'},
});
