import {Children, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Caption} from '../AppText';
import {Row} from '../Layout';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({label, hint, error, ref, children}: FieldFrameProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label !== undefined && <Caption weight="medium">{label}</Caption>}
      {children}
      {error !== undefined && (
        <Caption role="alert" color="danger">
          {error}
        </Caption>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  );
}

interface FieldRowProps {
  /** Fields wrap onto another line rather than become narrower than this, at 100 % text size. */
  minFieldWidth?: number;
  children: ReactNode;
}

export function FieldRow({minFieldWidth = 120, children}: FieldRowProps): ReactElement {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <Row canWrap align="flex-start" rowGap={12}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, {flexBasis}]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 4},

  cell: {flexGrow: 1, flexShrink: 1},
});
