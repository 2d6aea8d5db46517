import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Row} from './Layout';

export function SectionHeader({title, detail}: {title: string; detail?: string}): ReactElement {
  return (
    <Row justify="space-between" style={styles.row}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="overline" color="textSecondary">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingHorizontal: 4, paddingTop: 4, marginBottom: -4}});
