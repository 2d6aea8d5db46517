import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import assert from 'node:assert';

import {dateTimePicker} from './dateTimePicker';
import {answerAndroidDialogs} from '../../../dev/testing/timePicker';

const INITIAL_TIME = '2026-03-02T23:30:00.000Z';

function pickTime() {
  assert(dateTimePicker.kind === 'dialog');
  return dateTimePicker.pickTime(INITIAL_TIME);
}

afterEach(() => jest.restoreAllMocks());

it('opens the date dialog and then the 24-hour time dialog, both in UTC', async () => {
  answerAndroidDialogs({date: INITIAL_TIME, time: INITIAL_TIME});

  await pickTime();

  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
    [{mode: 'date', timeZoneName: 'UTC', value: new Date(INITIAL_TIME)}],
    [{mode: 'time', timeZoneName: 'UTC', value: new Date(INITIAL_TIME), is24Hour: true}],
  ]);
});

it('combines the first dialog’s date with the second dialog’s time', async () => {
  answerAndroidDialogs({date: '2025-12-31T23:30:00Z', time: '2026-03-02T00:15:00Z'});

  expect(await pickTime()).toBe('2025-12-31T00:15:00.000Z');
});

it.each([{time: INITIAL_TIME}, {date: INITIAL_TIME}])(
  'returns null when the only answer is %j',
  async answers => {
    answerAndroidDialogs(answers);

    expect(await pickTime()).toBeNull();
  },
);
