import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {type CiiRows, findCapacityBasis, listShipTypeRows} from './ciiRows';
import type {RowFormValues} from './rowFormValues';
import {CAPACITY_BASIS_LABELS} from './rowTexts';
import {CAPACITY_BASES} from '../../../../core/cii/ciiReferenceSchemas';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../../../core/cii/defaultCiiReference';
import {SHIP_TYPES, type ShipType} from '../../../../core/vessel/vesselSchemas';
import {Caption} from '../../../components/AppText';
import {Card, CardHeader} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {buildOptions} from '../../../components/OptionSheet';
import {FieldRow} from '../../../components/form/FieldFrame';
import {SegmentedField} from '../../../components/form/SegmentedField';
import {SelectField} from '../../../components/form/SelectField';
import {NumberField, TextField} from '../../../components/form/TextField';
import {SHIP_TYPE_LABELS} from '../../../utils/labels';
import {formatCount} from '../../../utils/numberFormat';
import {CAPACITY_UNITS} from '../../resultTexts/ciiTexts';

const SHIP_TYPE_OPTIONS = buildOptions(SHIP_TYPES, SHIP_TYPE_LABELS);
const BASIS_OPTIONS = buildOptions(CAPACITY_BASES, CAPACITY_BASIS_LABELS);

interface ApplicabilityCardProps {
  /** The table without the row that the form edits. */
  otherRows: CiiRows;
  isNewRow: boolean;
}

export function ApplicabilityCard({otherRows, isNewRow}: ApplicabilityCardProps): ReactElement {
  const {control, setValue} = useFormContext<RowFormValues>();
  const [shipType, capacityBasis] = useWatch({control, name: ['shipType', 'capacityBasis']});
  const unit = CAPACITY_UNITS[capacityBasis];
  const affectedRowCount = listShipTypeRows(otherRows, shipType).filter(
    row => row.capacityBasis !== capacityBasis,
  ).length;

  function prefillBasis(selectedType: ShipType): void {
    const basis = findCapacityBasis([...otherRows, ...DEFAULT_CII_REFERENCE_ROWS], selectedType);
    setValue('capacityBasis', basis ?? capacityBasis, {shouldDirty: true});
  }

  return (
    <Card>
      <CardHeader title="Applies to" />
      {isNewRow && (
        <SelectField
          name="shipType"
          label="Ship type"
          options={SHIP_TYPE_OPTIONS}
          onChange={prefillBasis}
        />
      )}
      <SegmentedField name="capacityBasis" label="Capacity basis" options={BASIS_OPTIONS} />
      {affectedRowCount > 0 && (
        <Notice
          tone="warning"
          title="A ship type has one basis."
          message={`Saving also changes its ${formatCount(affectedRowCount, 'other row')} to ${unit}. Sizes and coefficients are not converted.`}
        />
      )}
      <NumberField
        name="minCapacity"
        label="From size"
        unit={unit}
        hint="The row applies up to the ship type’s next row."
      />
    </Card>
  );
}

export function ReferenceLineCard(): ReactElement {
  const capacityBasis = useWatch<RowFormValues, 'capacityBasis'>({name: 'capacityBasis'});
  return (
    <Card>
      <CardHeader title="Reference line">
        <Caption>a × capacity ^ (−c)</Caption>
      </CardHeader>
      {/* The decimal pad has no "e". */}
      <TextField
        name="coefficientA"
        label="Coefficient a"
        hint="For 14,405 × 10⁷, type 14405e7."
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <NumberField name="exponentC" label="Exponent c" />
      <NumberField
        name="referenceCapacity"
        label="Fixed capacity"
        placeholder="Optional"
        unit={CAPACITY_UNITS[capacityBasis]}
        hint="Replaces the vessel’s own size in this line only."
      />
    </Card>
  );
}

export function BoundariesCard(): ReactElement {
  return (
    <Card>
      <CardHeader title="Rating boundaries" />
      <FieldRow>
        <NumberField name="d1" label="A up to (d1)" />
        <NumberField name="d2" label="B up to (d2)" />
      </FieldRow>
      <FieldRow>
        <NumberField name="d3" label="C up to (d3)" />
        <NumberField name="d4" label="D up to (d4)" />
      </FieldRow>
      <Caption>Attained CII ÷ required CII. Above d4, the rating is E.</Caption>
    </Card>
  );
}
