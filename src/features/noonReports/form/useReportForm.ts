import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {readCoordinate} from './coordinateValues';
import {buildReportInput, getReportFieldName, type ReportFormValues} from './reportFormValues';
import {type ReportContext, useReportContext} from './useReportContext';
import {getUtcYear} from '../../../../core/common/time';
import {
  noonReportInputSchema,
  type NoonReportRecord,
} from '../../../../core/noonReport/noonReportSchemas';
import {findVoyageForReport} from '../../../../core/voyage/voyageRules';
import type {Vessel} from '../../../api/generated';
import {useDevice} from '../../../device/DeviceServices';
import {createFormResolver} from '../../../utils/formResolver';
import {describeRuleCode} from '../../../utils/issueMessages';
import {formatLockedYear} from '../../../utils/labels';

/** Checks the time against the vessel's log and locks, as the server will. */
function validateReportTime(
  time: string,
  context: ReportContext,
  vessel: Vessel,
): string | undefined {
  if (vessel.lockedYears.includes(getUtcYear(time))) {
    return formatLockedYear(getUtcYear(time));
  }
  if (!findVoyageForReport(context.voyages, time)) {
    return describeRuleCode('before_departure');
  }
  return context.reportTimes.includes(time)
    ? 'The vessel already has a report at this time'
    : undefined;
}

interface ReportFormState {
  form: UseFormReturn<ReportFormValues, unknown, NoonReportRecord>;
  context: ReportContext;
}

export function useReportForm(
  vessel: Vessel,
  reportId: string,
  defaultValues: ReportFormValues,
): ReportFormState {
  const {decimalSeparator} = useDevice();
  const [reportTime, setReportTime] = useState(defaultValues.reportTime);
  const context = useReportContext(vessel.id, reportId, reportTime);

  const form = useForm({
    defaultValues,
    resolver: createFormResolver<ReportFormValues, NoonReportRecord>({
      schema: noonReportInputSchema,
      buildInput: values => {
        const voyageId = findVoyageForReport(context.voyages, values.reportTime)?.id ?? '';
        return buildReportInput(
          values,
          {id: reportId, vesselId: vessel.id, voyageId},
          decimalSeparator,
        );
      },
      getFieldName: getReportFieldName,
      validateContext: values => ({
        reportTime: validateReportTime(values.reportTime, context, vessel),
        latitude: readCoordinate(values.latitude, 'latitude').error,
        longitude: readCoordinate(values.longitude, 'longitude').error,
      }),
    }),
  });

  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        name: 'reportTime',
        formState: {values: true},
        callback: ({values}) => setReportTime(values.reportTime),
      }),
    [subscribe],
  );

  return {form, context};
}
