import NativePicker from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import assert from 'node:assert';

import {dateTimePicker} from './dateTimePicker';
import {setIosPickerTime} from '../../../dev/testing/timePicker';

const INITIAL_TIME = '2026-03-02T23:30:00.000Z';

function renderPicker() {
  assert(dateTimePicker.kind === 'inline');
  const onChange = jest.fn();
  render(<dateTimePicker.Picker time={INITIAL_TIME} onChange={onChange} />);
  return onChange;
}

it('shows the date and time in UTC', () => {
  renderPicker();

  expect(screen.UNSAFE_getByType(NativePicker).props).toMatchObject({
    mode: 'datetime',
    timeZoneName: 'UTC',
    value: new Date(INITIAL_TIME),
  });
});

it('reports the picked time without seconds', () => {
  const onChange = renderPicker();

  setIosPickerTime('2025-12-31T00:15:42Z');

  expect(onChange).toHaveBeenCalledWith('2025-12-31T00:15:00.000Z');
});
