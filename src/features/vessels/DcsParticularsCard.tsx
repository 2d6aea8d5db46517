import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {type ReactElement, useState} from 'react';
import {useFormState} from 'react-hook-form';

import type {VesselFormValues} from './vesselFormValues';
import {FUEL_MEASUREMENT_METHODS, ICE_CLASSES} from '../../../core/vessel/vesselSchemas';
import {AppText, Caption} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row, Stack} from '../../components/Layout';
import {buildOptions} from '../../components/OptionSheet';
import {Touchable} from '../../components/Touchable';
import {FieldRow} from '../../components/form/FieldFrame';
import {SelectField} from '../../components/form/SelectField';
import {NumberField} from '../../components/form/TextField';
import {FUEL_MEASUREMENT_LABELS, ICE_CLASS_LABELS} from '../../utils/labels';

const NUMBER_FIELD_NAMES = [
  'netTonnage',
  'mainEnginePowerKw',
  'auxiliaryEnginePowerKw',
  'attainedEedi',
  'attainedEexi',
] as const;

const ICE_CLASS_OPTIONS = [
  {value: null, label: 'None'},
  ...buildOptions(ICE_CLASSES, ICE_CLASS_LABELS),
];
const MEASUREMENT_OPTIONS = [
  {value: null, label: 'Not stated'},
  ...buildOptions(FUEL_MEASUREMENT_METHODS, FUEL_MEASUREMENT_LABELS),
];

/** Collapsed until the user opens it, or one of its fields has an error. */
export function DcsParticularsCard(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const {errors} = useFormState<VesselFormValues>();
  if (!isOpen && NUMBER_FIELD_NAMES.some(name => errors[name])) {
    setIsOpen(true);
  }

  return (
    <Card>
      <Touchable aria-expanded={isOpen} hitSlop={8} onPress={() => setIsOpen(!isOpen)}>
        <Row>
          <Stack isFlexible>
            <AppText variant="heading">DCS particulars</AppText>
            <Caption>Optional. They appear in the export.</Caption>
          </Stack>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} />
        </Row>
      </Touchable>
      {isOpen && (
        <>
          <NumberField name="netTonnage" label="Net tonnage" unit="NT" />
          <FieldRow>
            <NumberField name="mainEnginePowerKw" label="Main engine power" unit="kW" />
            <NumberField name="auxiliaryEnginePowerKw" label="Auxiliary power" unit="kW" />
          </FieldRow>
          <FieldRow>
            <NumberField name="attainedEedi" label="Attained EEDI" unit="g/t·nm" />
            <NumberField name="attainedEexi" label="Attained EEXI" unit="g/t·nm" />
          </FieldRow>
          <SelectField
            name="iceClass"
            label="Ice class"
            hint="IA and IA Super lower the EU ETS allowances to surrender."
            options={ICE_CLASS_OPTIONS}
          />
          <SelectField
            name="fuelMeasurementMethod"
            label="Fuel measurement"
            options={MEASUREMENT_OPTIONS}
          />
        </>
      )}
    </Card>
  );
}
