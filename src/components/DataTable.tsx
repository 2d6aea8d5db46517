import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText, Caption} from './AppText';
import {Row, Stack} from './Layout';
import {Swatch} from './Swatch';
import {MAX_FONT_SCALE} from '../theme/typography';

const DIGIT_WIDTH = 9;
const CAPTION_CHARACTER_WIDTH = 6.4;
const MAX_HEADER_WIDTH = 104;

export interface DataTableRow {
  label: string;
  /** One formatted figure for each value column. */
  values: string[];
  swatchColor?: string;
}

interface DataTableProps {
  /** The label column's title, then one title for each value column. */
  headers: [string, ...string[]];
  rows: DataTableRow[];
}

/** Right-aligned figures, the last column in bold. They move under a label that has no room. */
export function DataTable({
  headers: [labelHeader, ...headers],
  rows,
}: DataTableProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const columnStyles = headers.map((header, columnIndex) => {
    const valueWidths = rows.map(row => (row.values[columnIndex]?.length ?? 0) * DIGIT_WIDTH);
    const headerWidth = Math.min(header.length * CAPTION_CHARACTER_WIDTH + 4, MAX_HEADER_WIDTH);
    return {width: Math.max(headerWidth, ...valueWidths) * fontScale};
  });
  const labelStyle = [styles.label, {flexBasis: 72 * fontScale}];

  return (
    <Stack gap={8}>
      <Row canWrap gap={0} align="flex-end" aria-hidden>
        <Caption style={labelStyle}>{labelHeader}</Caption>
        <Row align="flex-end" style={styles.values}>
          {headers.map((header, columnIndex) => (
            <Caption key={header} align="right" style={columnStyles[columnIndex]}>
              {header}
            </Caption>
          ))}
        </Row>
      </Row>
      {rows.map(({label, values, swatchColor}, rowIndex) => (
        <Row
          key={rowIndex}
          canWrap
          gap={0}
          accessible
          aria-label={`${label}: ${headers.map((header, index) => `${header} ${values[index]}`).join('; ')}`}>
          <Row style={labelStyle}>
            {swatchColor !== undefined && <Swatch color={swatchColor} />}
            <AppText>{label}</AppText>
          </Row>
          <Row style={styles.values}>
            {values.map((value, columnIndex) => {
              const isLast = columnIndex === values.length - 1;
              return (
                <AppText
                  key={columnIndex}
                  align="right"
                  weight={isLast ? 'semibold' : 'regular'}
                  color={isLast ? 'text' : 'textSecondary'}
                  style={{minWidth: columnStyles[columnIndex]?.width}}>
                  {value}
                </AppText>
              );
            })}
          </Row>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: {flexGrow: 1},
  values: {marginLeft: 'auto', paddingLeft: 4},
});
