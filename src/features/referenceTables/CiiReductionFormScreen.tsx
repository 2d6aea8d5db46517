import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {ReductionDifferencesCard} from './cii/ReductionDifferencesCard';
import type {CiiRows} from './cii/ciiRows';
import {
  findUniformReduction,
  groupRowsByReduction,
  listReductionYears,
  removeReduction,
  setReduction,
} from './cii/reductionFactors';
import {useCiiTableEdit} from './cii/useCiiTableEdit';
import {formatPercent} from './parameterFormat';
import {RECALCULATION_NOTE} from './versionTexts';
import {reductionPercentSchema} from '../../../core/cii/ciiReferenceSchemas';
import {yearSchema} from '../../../core/common/fieldSchemas';
import {useGetCiiReferenceQuery} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {FormScreen} from '../../components/form/FormScreen';
import {NumberField} from '../../components/form/TextField';
import {useDevice} from '../../device/DeviceServices';
import {createFormResolver} from '../../utils/formResolver';
import {formatNumberInput, readNumberInput} from '../../utils/numberParsing';
import type {ScreenProps} from '../../utils/routes';
import {OfflineNotice} from '../syncStatus/OfflineNotice';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {useFormCompletion} from '../syncStatus/useFormCompletion';

const reductionSchema = z.object({year: yearSchema, percent: reductionPercentSchema});

type Reduction = z.infer<typeof reductionSchema>;

function listDistinctPercents(rows: CiiRows, year: number): (number | undefined)[] {
  return groupRowsByReduction(rows, year).map(group => group.percent);
}

/** Without `storedYear`, the form adds a year. */
function ReductionForm({rows, storedYear}: {rows: CiiRows; storedYear?: number}): ReactElement {
  const {decimalSeparator, requestConfirmation} = useDevice();
  const saveEdit = useCiiTableEdit(rows);
  const otherYears = listReductionYears(rows).filter(year => year !== storedYear);
  const groups = storedYear ? groupRowsByReduction(rows, storedYear) : [];
  const storedPercent = storedYear ? findUniformReduction(rows, storedYear) : undefined;
  const hasDifferences = groups.length > 1;
  const form = useForm({
    values: {
      year: String(storedYear ?? ''),
      percent: formatNumberInput(storedPercent, decimalSeparator),
    },
    resetOptions: {keepDirtyValues: true},
    resolver: createFormResolver<Record<keyof Reduction, string>, Reduction>({
      schema: reductionSchema,
      buildInput: values => ({
        year: readNumberInput(values.year),
        percent: readNumberInput(values.percent),
      }),
      validateContext: values =>
        otherYears.some(year => year === readNumberInput(values.year))
          ? {year: 'This year already has a factor. Change it from the table'}
          : {},
    }),
  });
  const completeForm = useFormCompletion(form.formState.isDirty);

  function confirmOverwrite({year, percent}: Reduction): Promise<boolean> {
    return requestConfirmation({
      title: `Use ${formatPercent(percent)} for all rows?`,
      message: `It replaces the different factors that the rows have for ${year}.`,
      confirmLabel: 'Replace all',
      isDestructive: true,
    });
  }

  async function saveReduction({year, percent}: Reduction): Promise<void> {
    if (!hasDifferences || (await confirmOverwrite({year, percent}))) {
      const result = await saveEdit({
        selectAffectedValues: tableRows => listDistinctPercents(tableRows, year),
        applyEdit: tableRows => setReduction(tableRows, year, percent),
      });
      completeForm(result, 'Reduction factor saved');
    }
  }

  async function confirmRemoval(year: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove the factor for ${year}?`,
      message: `Vessels will show “Reference data missing” and get no rating for ${year}, unless it is locked.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      const result = await saveEdit({
        selectAffectedValues: tableRows => listDistinctPercents(tableRows, year),
        applyEdit: tableRows => removeReduction(tableRows, year),
      });
      completeForm(result, 'Reduction factor removed');
    }
  }

  return (
    <FormScreen
      form={form}
      title={storedYear ? `Reduction factor ${storedYear}` : 'New reduction factor'}
      subtitle="For all ship types and sizes"
      footer={<Button label="Save factor" onPress={form.handleSubmit(saveReduction)} />}>
      <OfflineNotice />
      {hasDifferences && <ReductionDifferencesCard groups={groups} rows={rows} />}
      <Card>
        {storedYear === undefined && <NumberField name="year" label="Year" inputMode="numeric" />}
        <NumberField
          name="percent"
          label="Reduction"
          unit="%"
          hint="How far the required CII lies below the reference line."
        />
      </Card>
      <Notice message={RECALCULATION_NOTE} />
      {storedYear !== undefined && (
        <Button
          variant="danger"
          icon={Trash}
          label="Remove year"
          onPress={() => confirmRemoval(storedYear)}
        />
      )}
    </FormScreen>
  );
}

export function CiiReductionFormScreen({route}: ScreenProps<'CiiReductionForm'>): ReactElement {
  const {data: table, error} = useGetCiiReferenceQuery({});
  return table ? (
    <ReductionForm rows={table.rows} storedYear={route.params.year} />
  ) : (
    <PlaceholderScreen isModal title="Reduction factor" error={error} />
  );
}
