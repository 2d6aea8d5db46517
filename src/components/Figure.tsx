import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText, Caption} from './AppText';
import {Row} from './Layout';
import {NARROW_SCREEN_WIDTH} from '../theme/metrics';
import {COMPACT_MAX_FONT_SCALE} from '../theme/typography';

interface FigureProps {
  label?: string;
  value: string;
  unit?: string;
  /** The one large figure of a card. */
  isHeadline?: boolean;
  isOnHeader?: boolean;
}

export function Figure({label, value, unit, isHeadline, isOnHeader}: FigureProps): ReactElement {
  const variant = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'heading' : 'figure';
  const secondaryColor = isOnHeader ? 'onHeaderSecondary' : 'textSecondary';
  return (
    <View
      accessible
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
      style={styles.cell}>
      {label !== undefined && <Caption color={secondaryColor}>{label}</Caption>}
      <Row canWrap align="baseline" gap={isHeadline ? 8 : 4} rowGap={0}>
        <AppText
          variant={isHeadline ? 'display' : variant}
          color={isOnHeader ? 'onHeader' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {value}
        </AppText>
        {unit !== undefined && (
          <AppText variant={isHeadline ? 'body' : 'caption'} color={secondaryColor}>
            {unit}
          </AppText>
        )}
      </Row>
    </View>
  );
}

/** Lays figures out side by side, and wraps them on a narrow screen. */
export function FigureRow({children}: {children: ReactNode}): ReactElement {
  return (
    <Row canWrap align="flex-start" gap={6} rowGap={8}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1},
});
