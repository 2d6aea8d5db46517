import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {ExpectedRobHint, FuelBalanceNotice, type FuelProps} from './FuelBalanceHints';
import type {FuelFieldName, ReportFormValues} from './reportFormValues';
import {findRobTonnes} from '../../../../core/noonReport/consumptionCheck';
import {useFuelNames} from '../../../api/cachedQueries';
import {Caption} from '../../../components/AppText';
import {TextButton} from '../../../components/Button';
import {Card, CardHeader} from '../../../components/Card';
import {Row, Stack} from '../../../components/Layout';
import {Swatch} from '../../../components/Swatch';
import {FieldRow} from '../../../components/form/FieldFrame';
import {NumberField} from '../../../components/form/TextField';
import {useTheme} from '../../../theme/useTheme';
import {CONSUMER_LABELS} from '../../../utils/labels';
import {formatTonnes} from '../../../utils/numberFormat';

const FIELD_LABELS: Record<FuelFieldName, string> = {
  ...CONSUMER_LABELS,
  remainingOnBoard: 'Remaining on board',
  bunkered: 'Bunkered',
};

export function FuelCard(props: FuelProps): ReactElement {
  const {fuelIndex, fuelType} = props;
  const [previousReport] = props.earlierReports;
  const {getChartColor} = useTheme();
  const fuelName = useFuelNames()(fuelType);
  const initialValues = useFormContext<ReportFormValues>().getValues(`fuels.${fuelIndex}`);
  const [hasOtherConsumer, setHasOtherConsumer] = useState(initialValues.other !== '');
  const [hasBunkering, setHasBunkering] = useState(initialValues.bunkered !== '');
  const previousRobTonnes = findRobTonnes(previousReport, fuelType);

  function renderField(fieldName: FuelFieldName, hint?: string): ReactElement {
    const label = FIELD_LABELS[fieldName];
    return (
      <NumberField
        name={`fuels.${fuelIndex}.${fieldName}`}
        label={label}
        accessibilityLabel={`${fuelName} ${label.toLowerCase()}`}
        hint={hint}
        unit="t"
      />
    );
  }

  return (
    <Card>
      <Row>
        <Swatch color={getChartColor(fuelIndex)} />
        <Stack isFlexible>
          <CardHeader title={fuelName}>
            {previousRobTonnes !== undefined && (
              <Caption>Last on board {formatTonnes(previousRobTonnes)} t</Caption>
            )}
          </CardHeader>
        </Stack>
      </Row>
      <FieldRow minFieldWidth={76}>
        {renderField('main_engine')}
        {renderField('auxiliary_engine')}
        {renderField('boiler')}
      </FieldRow>
      {hasOtherConsumer &&
        renderField('other', 'For example an incinerator or inert gas generator.')}
      {hasBunkering &&
        renderField('bunkered', 'Name the supplier and delivery note in the remarks.')}
      <FieldRow>
        {renderField('remainingOnBoard')}
        <View style={styles.expectedRob}>
          <ExpectedRobHint {...props} />
        </View>
      </FieldRow>
      <FuelBalanceNotice {...props} />
      {!(hasBunkering && hasOtherConsumer) && (
        <Row canWrap gap={20} rowGap={0} style={styles.optionalFields}>
          {!hasBunkering && (
            <TextButton
              icon={Plus}
              label="Bunkering"
              accessibilityLabel={`Add ${fuelName} bunkering`}
              onPress={() => setHasBunkering(true)}
            />
          )}
          {!hasOtherConsumer && (
            <TextButton
              icon={Plus}
              label="Other consumer"
              accessibilityLabel={`Add ${fuelName} other consumer`}
              onPress={() => setHasOtherConsumer(true)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expectedRob: {paddingTop: 36, paddingLeft: 4},
  optionalFields: {marginVertical: -10},
});
