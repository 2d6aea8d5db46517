import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText, Caption} from './AppText';
import {Row} from './Layout';

interface DetailRowProps {
  label: string;
  value: string;
  unit?: string;
  /** Emphasizes the label, for the result of the rows above. */
  isTotal?: boolean;
}

export function DetailRow({label, value, unit, isTotal}: DetailRowProps): ReactElement {
  return (
    <Row
      accessible
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
      gap={12}
      align="baseline">
      <AppText isFlexible weight={isTotal ? 'semibold' : 'regular'}>
        {label}
      </AppText>
      <AppText weight="semibold" align="right" style={styles.value}>
        {value}
        {unit !== undefined && <Caption>{`\u00a0${unit}`}</Caption>}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({value: {maxWidth: '70%'}});
