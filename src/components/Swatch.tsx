import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Caption} from './AppText';
import {Row} from './Layout';

export function Swatch({color}: {color: string}): ReactElement {
  return <View style={[styles.swatch, {backgroundColor: color}]} />;
}

export function Legend({items}: {items: {label: string; color: string}[]}): ReactElement {
  return (
    <Row canWrap gap={16} rowGap={4}>
      {items.map(({label, color}) => (
        <Row key={label} gap={6}>
          <Swatch color={color} />
          <Caption>{label}</Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {width: 10, height: 10, borderRadius: 3},
});
