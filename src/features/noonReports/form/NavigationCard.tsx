import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {CoordinateField} from './CoordinateField';
import {LiveFindings} from './LiveFindings';
import type {ReportFormValues} from './reportFormValues';
import type {ReportSurroundings} from './reportPrefill';
import {REPORT_STATUSES} from '../../../../core/noonReport/noonReportSchemas';
import {TextButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FieldRow} from '../../../components/form/FieldFrame';
import {SegmentedField} from '../../../components/form/SegmentedField';
import {NumberField} from '../../../components/form/TextField';
import {REPORT_STATUS_LABELS} from '../../../utils/labels';
import {REPORT_STATUS_ICONS} from '../statusIcons';

const STATUS_OPTIONS = REPORT_STATUSES.map(status => ({
  value: status,
  label: REPORT_STATUS_LABELS[status],
  icon: REPORT_STATUS_ICONS[status],
}));

export function NavigationCard({surroundings}: {surroundings: ReportSurroundings}): ReactElement {
  const {getValues} = useFormContext<ReportFormValues>();
  const [hasShorePower, setHasShorePower] = useState(getValues('shorePowerKwh') !== '');
  return (
    <Card>
      <SegmentedField name="status" label="Since the previous report" options={STATUS_OPTIONS} />
      <FieldRow minFieldWidth={142}>
        <CoordinateField axis="latitude" />
        <CoordinateField axis="longitude" />
      </FieldRow>
      <FieldRow minFieldWidth={92}>
        <NumberField name="distanceNm" label="Distance" unit="nm" />
        <NumberField name="hoursSteamed" label="Hours steamed" unit="h" />
        <NumberField name="cargoTonnes" label="Cargo" unit="t" />
      </FieldRow>
      <LiveFindings section="navigation" surroundings={surroundings} />
      {hasShorePower ? (
        <NumberField name="shorePowerKwh" label="Shore power" unit="kWh" />
      ) : (
        <View style={styles.optionalFields}>
          <TextButton
            icon={Plus}
            label="Shore power"
            accessibilityLabel="Add shore power"
            onPress={() => setHasShorePower(true)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({optionalFields: {marginVertical: -10}});
