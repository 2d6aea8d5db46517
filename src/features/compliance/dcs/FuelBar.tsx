import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {sumFuelTonnes} from '../../../../core/noonReport/consumptionCheck';
import type {FuelQuantity} from '../../../../core/noonReport/noonReportSchemas';
import {sumTonnes} from '../../../../core/totals/fuelSums';
import {useTheme} from '../../../theme/useTheme';

interface FuelBarProps {
  /** The year's fuels. A fuel's index among them selects its color. */
  series: readonly FuelQuantity[];
  quantities: readonly FuelQuantity[];
  /** The quantity that fills the available width. */
  maxTonnes: number;
}

/** A bar with one segment for each fuel. */
export function FuelBar({series, quantities, maxTonnes}: FuelBarProps): ReactElement | null {
  const {getChartColor} = useTheme();
  const totalTonnes = sumTonnes(quantities);
  if (totalTonnes === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.bar, {width: `${(totalTonnes / maxTonnes) * 100}%`}]}>
      {series.map(({fuelType}, index) => {
        const flexGrow = (sumFuelTonnes(quantities, fuelType) / totalTonnes) * 100;
        const backgroundColor = getChartColor(index);
        return flexGrow > 0 && <View key={fuelType} style={{flexGrow, backgroundColor}} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 10, minWidth: 4, flexDirection: 'row', gap: 2, borderRadius: 5, overflow: 'hidden'},
});
