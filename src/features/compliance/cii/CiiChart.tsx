import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {CHART_HEIGHT, CiiPlot, PLOT_MARGINS} from './CiiPlot';
import {calculateChartDomain} from './chartScale';
import {getRating} from '../../../../core/cii/ciiRating';
import type {Compliance} from '../../../api/generated';
import {AppText, Caption} from '../../../components/AppText';
import {Row, Stack} from '../../../components/Layout';
import {RatingBadge} from '../../../components/RatingBadge';
import {Touchable} from '../../../components/Touchable';
import {formatCii, formatNumber, formatTonnes} from '../../../utils/numberFormat';
import {formatMonthName} from '../../../utils/timeFormat';
import {formatCiiUnit} from '../../resultTexts/ciiTexts';

function describeMonth({cii, dcs}: Compliance, month: number): string {
  const attainedCii = cii.months[month - 1]?.attainedCii ?? null;
  const absenceText = dcs.months[month - 1]?.reportCount ? 'no distance' : 'no reports';
  return `${formatMonthName(month)}: ${attainedCii === null ? absenceText : formatCii(attainedCii)}`;
}

function MonthValues({compliance, month}: {compliance: Compliance; month: number}): ReactElement {
  const {cii, dcs} = compliance;
  const attainedCii = cii.months[month - 1]?.attainedCii ?? null;
  const totals = dcs.months[month - 1];
  const rating =
    cii.requirement && attainedCii !== null
      ? getRating(attainedCii, cii.requirement.ratingLimits)
      : null;
  return (
    <Row gap={12}>
      <RatingBadge rating={rating} size={32} />
      <Stack isFlexible>
        <AppText weight="semibold">{describeMonth(compliance, month)}</AppText>
        {totals && totals.reportCount > 0 && (
          <Caption>
            {formatTonnes(totals.co2Tonnes)} t CO₂ · {formatNumber(totals.distanceNm)} nm
          </Caption>
        )}
      </Stack>
    </Row>
  );
}

interface CiiChartProps {
  compliance: Compliance;
  /** The value of the whole year. */
  attainedCii: number;
}

export function CiiChart({compliance, attainedCii}: CiiChartProps): ReactElement {
  const {cii} = compliance;
  const [width, setWidth] = useState(0);
  const [selectedMonth, setSelectedMonth] = useState<number | null>(null);
  const monthlyValues = cii.months.flatMap(month => month.attainedCii ?? []);
  const limits = cii.requirement
    ? [...cii.requirement.ratingLimits, cii.requirement.requiredCii]
    : [];
  const domain = calculateChartDomain(monthlyValues, [attainedCii, ...limits]);
  const hasOutlier = monthlyValues.some(value => value < domain.min || value > domain.max);

  return (
    <Stack gap={4}>
      <Row canWrap justify="space-between" rowGap={0}>
        <Caption>By month, {formatCiiUnit(cii.capacityBasis)}</Caption>
        {cii.requirement && (
          <Caption aria-label="The dashed line is the required CII">- - - Required</Caption>
        )}
      </Row>
      <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {width > 0 && (
            <CiiPlot cii={cii} domain={domain} width={width} selectedMonth={selectedMonth} />
          )}
        </View>
        <View style={styles.columns}>
          {cii.months.map(({month}) => (
            <Touchable
              key={month}
              aria-label={describeMonth(compliance, month)}
              onPress={() => setSelectedMonth(month === selectedMonth ? null : month)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
      <Stack justify="center" aria-live="polite" style={styles.monthValues}>
        {selectedMonth === null ? (
          <Caption align="center">
            {hasOutlier && 'A triangle marks a value off the scale. '}Tap a month for its values.
          </Caption>
        ) : (
          <MonthValues compliance={compliance} month={selectedMonth} />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
  columns: {
    flex: 1,
    flexDirection: 'row',
    marginLeft: PLOT_MARGINS.left,
    marginRight: PLOT_MARGINS.right,
  },
  column: {flex: 1},
  monthValues: {minHeight: 40},
});
