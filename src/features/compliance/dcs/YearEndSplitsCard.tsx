import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {sumTonnes} from '../../../../core/totals/fuelSums';
import type {Compliance} from '../../../api/generated';
import {Caption} from '../../../components/AppText';
import {Card, CardHeader} from '../../../components/Card';
import {DividedList} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {formatNumber, formatShare, formatTonnes} from '../../../utils/numberFormat';
import {useRootNavigation} from '../../../utils/routes';
import {formatFullDateTime} from '../../../utils/timeFormat';

export function YearEndSplitsCard({compliance}: {compliance: Compliance}): ReactElement {
  const {vesselId, year, dcs} = compliance;
  const navigation = useRootNavigation();
  return (
    <Card>
      <CardHeader title="Split at New Year" />
      <Caption>A report that spans New Year is shared between the two years by time.</Caption>
      <View style={styles.rows}>
        <DividedList>
          {dcs.yearEndSplits.map(({report, periodStartTime, yearFraction}) => (
            <ListRow
              key={report.id}
              title={formatFullDateTime(report.reportTime)}
              subtitle={`${formatTonnes(sumTonnes(report.fuelConsumptions))} t fuel and ${formatNumber(report.distanceNm)} nm since ${formatFullDateTime(periodStartTime)}`}
              onPress={() =>
                navigation.navigate('NoonReportDetail', {vesselId, reportId: report.id})
              }>
              <Caption weight="semibold" color="text">
                {formatShare(yearFraction)} counts in {year}
              </Caption>
            </ListRow>
          ))}
        </DividedList>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({rows: {marginVertical: -12}});
