import {useEffect, useRef} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import type {ReportFormValues} from './reportFormValues';
import {getPrefilledStatus, getPrefilledValues, type ReportSurroundings} from './reportPrefill';
import {useDevice} from '../../../device/DeviceServices';

const FIELD_NAMES = [
  'status',
  'latitude',
  'longitude',
  'distanceNm',
  'hoursSteamed',
  'cargoTonnes',
] as const;

/** Keeps a new report's prefilled values in step with its time and status, until the user edits them. */
export function PrefillUpdater({surroundings}: {surroundings: ReportSurroundings}): null {
  const {decimalSeparator} = useDevice();
  const {getValues, setValue, subscribe, clearErrors} = useFormContext<ReportFormValues>();
  const status = useWatch<ReportFormValues, 'status'>({name: 'status'});
  const prefill = {
    ...getPrefilledValues(surroundings, status, decimalSeparator),
    status: getPrefilledStatus(surroundings),
  };
  const appliedPrefillRef = useRef(prefill);
  const hadPreviousReportRef = useRef(surroundings.previousReport !== undefined);
  const editedNamesRef = useRef(new Set<string>());

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({name, type}) => name && type === 'change' && editedNamesRef.current.add(name),
      }),
    [subscribe],
  );

  useEffect(() => {
    for (const name of FIELD_NAMES) {
      const appliedJson = JSON.stringify(appliedPrefillRef.current[name]);
      // A value restored from a draft differs from the prefill without an edit in this form.
      const isUntouched =
        !editedNamesRef.current.has(name) && JSON.stringify(getValues(name)) === appliedJson;
      if (isUntouched && JSON.stringify(prefill[name]) !== appliedJson) {
        setValue(name, prefill[name]);
        clearErrors(name);
      }
    }
    // An old report's predecessor can load after the degrees are typed, and still sets the hemispheres.
    if (surroundings.previousReport && !hadPreviousReportRef.current) {
      hadPreviousReportRef.current = true;
      for (const axis of ['latitude', 'longitude'] as const) {
        if (prefill[axis].isNegative) {
          setValue(axis, {...getValues(axis), isNegative: true});
        }
      }
    }
    appliedPrefillRef.current = prefill;
  });

  return null;
}
