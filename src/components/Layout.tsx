import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

import {useTheme} from '../theme/useTheme';

interface StackProps extends ViewProps {
  gap?: number;
  /** The gap between the lines of a wrapped row, where it differs from `gap`. */
  rowGap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Stack(props: StackProps): ReactElement {
  const {gap, rowGap = gap, align, justify, isFlexible, style, ...viewProps} = props;
  const layout = {columnGap: gap, rowGap, alignItems: align, justifyContent: justify};
  return <View {...viewProps} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({canWrap, style, ...props}: StackProps & {canWrap?: boolean}): ReactElement {
  return (
    <Stack gap={8} align="center" {...props} style={[styles.row, canWrap && styles.wrap, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, {backgroundColor: useTheme().colors.border}]} />;
}

/** Puts a divider between its children. */
export function DividedList({children}: {children: ReactNode}): ReactElement {
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  divider: {height: 1},
});
