import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {FuelBar} from './FuelBar';
import {hasYearEnded} from './completeness';
import {parseUtc} from '../../../../core/common/time';
import type {Compliance} from '../../../api/generated';
import {AppText, Caption} from '../../../components/AppText';
import {Card, CardHeader} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {DividedList, Stack} from '../../../components/Layout';
import {Legend} from '../../../components/Swatch';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {MAX_FONT_SCALE} from '../../../theme/typography';
import {useTheme} from '../../../theme/useTheme';
import {formatCount, formatTonnes} from '../../../utils/numberFormat';
import {useRootNavigation} from '../../../utils/routes';
import {formatMonthName} from '../../../utils/timeFormat';

/** Fixed widths, so that every bar has the same scale. */
const LABEL_WIDTH = 32;
const VALUE_WIDTH = 76;

/** A bar chart whose rows open the reports of their month. */
export function MonthlyFuelCard({compliance}: {compliance: Compliance}): ReactElement {
  const {vesselId, year, calculatedAt, dcs} = compliance;
  const navigation = useRootNavigation();
  const {getChartColor} = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lastMonth = hasYearEnded(compliance) ? 12 : parseUtc(calculatedAt).month() + 1;
  const months = dcs.months.filter(({month, reportCount}) => month <= lastMonth || reportCount > 0);
  const maxTonnes = Math.max(...months.map(({fuelTonnes}) => fuelTonnes));

  return (
    <Card>
      <CardHeader title="Fuel by month">
        <Caption>Tonnes</Caption>
      </CardHeader>
      <Legend
        items={dcs.fuels.map(({name}, index) => ({label: name, color: getChartColor(index)}))}
      />
      <Stack style={styles.rows}>
        <DividedList>
          {months.map(({month, fuels, fuelTonnes, reportCount}) => (
            <Touchable
              key={month}
              aria-label={`${formatMonthName(month)}: ${formatTonnes(fuelTonnes)} t fuel, ${formatCount(reportCount, 'report')}`}
              onPress={() => navigation.navigate('MonthReports', {vesselId, year, month})}
              style={styles.row}>
              <AppText style={{width: LABEL_WIDTH * fontScale}}>
                {formatMonthName(month, 'MMM')}
              </AppText>
              <Stack isFlexible>
                {reportCount === 0 && <Caption>No reports</Caption>}
                <FuelBar series={dcs.fuels} quantities={fuels} maxTonnes={maxTonnes} />
              </Stack>
              {reportCount > 0 && (
                <AppText
                  weight="semibold"
                  align="right"
                  style={{minWidth: VALUE_WIDTH * fontScale}}>
                  {formatTonnes(fuelTonnes)}
                </AppText>
              )}
              <Icon icon={ChevronRight} size={18} />
            </Touchable>
          ))}
        </DividedList>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: {marginTop: -4, marginBottom: -12},
  row: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8},
});
