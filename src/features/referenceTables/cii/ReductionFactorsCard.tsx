import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {CiiRows} from './ciiRows';
import {findUniformReduction, listReductionYears} from './reductionFactors';
import {AppText, Caption} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card, CardHeader} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {Notice} from '../../../components/Notice';
import {Touchable} from '../../../components/Touchable';
import {radii} from '../../../theme/metrics';
import {createThemedStyles} from '../../../theme/useTheme';
import {useRootNavigation} from '../../../utils/routes';
import {getCurrentYear} from '../../../utils/timeFormat';
import {formatPercent} from '../parameterFormat';

/** The screen width, at 100 % text size, from which "13.625 %" fits three times in a line. */
const THREE_COLUMN_WIDTH = 320;

interface ReductionFactorsCardProps {
  rows: CiiRows;
  isEditable: boolean;
}

function YearTile({
  rows,
  isEditable,
  year,
}: ReductionFactorsCardProps & {year: number}): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const percent = findUniformReduction(rows, year);
  const valueText = percent === undefined ? 'Varies' : formatPercent(percent);
  const isCurrentYear = year === getCurrentYear();
  return (
    <Touchable
      aria-label={`${year}: ${valueText}`}
      disabled={!isEditable}
      onPress={() => navigation.navigate('CiiReductionForm', {year})}
      style={[styles.tile, isCurrentYear && styles.currentTile]}>
      <Caption color={isCurrentYear ? 'primary' : 'textSecondary'}>{year}</Caption>
      <AppText weight="semibold" color={percent === undefined ? 'warning' : 'text'}>
        {valueText}
      </AppText>
    </Touchable>
  );
}

export function ReductionFactorsCard({rows, isEditable}: ReductionFactorsCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const {width, fontScale} = useWindowDimensions();
  const cellWidth = width / fontScale >= THREE_COLUMN_WIDTH ? '33.33%' : '50%';
  const years = listReductionYears(rows);
  return (
    <Card>
      <CardHeader title="Reduction factors">
        <Caption>For all rows</Caption>
      </CardHeader>
      {isEditable && !years.includes(getCurrentYear()) && (
        <Notice
          tone="warning"
          title={`${getCurrentYear()} has no factor.`}
          message="Vessels get no rating for it until you add one."
        />
      )}
      <Row canWrap gap={0} style={styles.cells}>
        {years.map(year => (
          <View key={year} style={[styles.cell, {width: cellWidth}]}>
            <YearTile rows={rows} year={year} isEditable={isEditable} />
          </View>
        ))}
      </Row>
      {isEditable && (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label="Add year"
          onPress={() => navigation.navigate('CiiReductionForm', {})}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: {margin: -3},
  cell: {padding: 3},
  tile: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  currentTile: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
