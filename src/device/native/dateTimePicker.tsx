import NativePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {parseUtc} from '../../../core/common/time';
import type {DateTimePicker, InlineTimePickerProps} from '../DeviceServices';

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      timeZoneName: 'UTC',
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
async function pickAndroidTime(initialTime: string): Promise<string | null> {
  const initialDate = new Date(initialTime);
  const date = await openAndroidDialog('date', initialDate);
  const clockTime = date && (await openAndroidDialog('time', initialDate));
  if (!clockTime) {
    return null;
  }
  return parseUtc(date)
    .hour(clockTime.getUTCHours())
    .minute(clockTime.getUTCMinutes())
    .startOf('minute')
    .toISOString();
}

function IosTimeWheel({time, onChange}: InlineTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode="datetime"
      display="spinner"
      // iOS takes the 24-hour clock from the locale.
      locale="en-GB"
      timeZoneName="UTC"
      value={new Date(time)}
      onValueChange={(_event, date) => onChange(parseUtc(date).startOf('minute').toISOString())}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? {kind: 'dialog', pickTime: pickAndroidTime}
    : {kind: 'inline', Picker: IosTimeWheel};
