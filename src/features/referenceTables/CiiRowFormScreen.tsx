import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {ApplicabilityCard, BoundariesCard, ReferenceLineCard} from './cii/RowFormCards';
import {
  type CiiRows,
  findCapacityBasis,
  findRow,
  listShipTypeRows,
  type ReferenceLine,
  removeRow,
  upsertRow,
} from './cii/ciiRows';
import {
  buildLineInput,
  createRowFormValues,
  getRowFieldName,
  referenceLineSchema,
  type RowFormValues,
} from './cii/rowFormValues';
import {describeRowRemoval, formatRowName} from './cii/rowTexts';
import {useCiiTableEdit} from './cii/useCiiTableEdit';
import {RECALCULATION_NOTE} from './versionTexts';
import {useGetCiiReferenceQuery} from '../../api/generated';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {FormScreen} from '../../components/form/FormScreen';
import {useDevice} from '../../device/DeviceServices';
import {createFormResolver, type FieldMessages} from '../../utils/formResolver';
import {readNumberInput} from '../../utils/numberParsing';
import type {ScreenProps} from '../../utils/routes';
import {OfflineNotice} from '../syncStatus/OfflineNotice';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {useFormCompletion} from '../syncStatus/useFormCompletion';

function CiiRowForm({rows, row}: {rows: CiiRows; row: ReferenceLine | undefined}): ReactElement {
  const {decimalSeparator, requestConfirmation} = useDevice();
  const saveEdit = useCiiTableEdit(rows);
  const otherRows = removeRow(rows, row);

  function validateUniqueSize(values: RowFormValues): FieldMessages {
    const minCapacity = readNumberInput(values.minCapacity, decimalSeparator);
    return listShipTypeRows(otherRows, values.shipType).some(
      other => other.minCapacity === minCapacity,
    )
      ? {minCapacity: 'This ship type already has a row from this size'}
      : {};
  }

  const form = useForm({
    values: createRowFormValues(row, decimalSeparator),
    resetOptions: {keepDirtyValues: true},
    resolver: createFormResolver<RowFormValues, ReferenceLine>({
      schema: referenceLineSchema,
      buildInput: values => buildLineInput(values, decimalSeparator),
      getFieldName: getRowFieldName,
      validateContext: validateUniqueSize,
    }),
  });
  const completeForm = useFormCompletion(form.formState.isDirty);

  async function saveRow(line: ReferenceLine): Promise<void> {
    const result = await saveEdit({
      selectAffectedValues: tableRows => [
        findRow(tableRows, row),
        findRow(tableRows, line),
        findCapacityBasis(tableRows, line.shipType),
      ],
      applyEdit: tableRows => upsertRow(tableRows, line, row),
    });
    completeForm(result, 'Row saved');
  }

  async function confirmRemoval(removedRow: ReferenceLine): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${formatRowName(removedRow, rows)}”?`,
      message: `${describeRowRemoval(removedRow, rows)} Locked years stay as they are.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      const result = await saveEdit({
        selectAffectedValues: tableRows => findRow(tableRows, removedRow),
        applyEdit: tableRows => removeRow(tableRows, removedRow),
      });
      completeForm(result, 'Row removed');
    }
  }

  return (
    <FormScreen
      form={form}
      title={row ? 'Edit CII row' : 'New CII row'}
      subtitle={row && formatRowName(row, rows)}
      footer={<Button label="Save row" onPress={form.handleSubmit(saveRow)} />}>
      <OfflineNotice />
      <ApplicabilityCard otherRows={otherRows} isNewRow={!row} />
      <ReferenceLineCard />
      <BoundariesCard />
      <Notice message={RECALCULATION_NOTE} />
      {row && (
        <Button
          variant="danger"
          icon={Trash}
          label="Remove row"
          onPress={() => confirmRemoval(row)}
        />
      )}
    </FormScreen>
  );
}

export function CiiRowFormScreen({route}: ScreenProps<'CiiRowForm'>): ReactElement {
  const {data: table, error} = useGetCiiReferenceQuery({});
  if (!table) {
    return <PlaceholderScreen isModal title="CII row" error={error} />;
  }
  const row = findRow(table.rows, route.params);
  if (!row && route.params.minCapacity !== undefined) {
    return <PlaceholderScreen isModal title="CII row" error={{code: 'not_found'}} />;
  }
  return <CiiRowForm rows={table.rows} row={row} />;
}
