import NativePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, screen} from '@testing-library/react-native';

/** Sets the result of each Android dialog by its mode. A dialog with no result is dismissed. */
export function answerAndroidDialogs(timesByMode: {date?: string; time?: string}): void {
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(options => {
    const time = timesByMode[options.mode ?? 'date'];
    if (time) {
      const nativeEvent = {timestamp: Date.parse(time), utcOffset: 0};
      options.onValueChange?.({nativeEvent}, new Date(time));
    } else {
      options.onDismiss?.();
    }
  });
}

/** Emits the change event of the native view. */
export function setIosPickerTime(time: string): void {
  const nativeView = screen
    .UNSAFE_getByType(NativePicker)
    .find(({type}: {type: unknown}) => typeof type === 'string');
  fireEvent(nativeView, 'change', {nativeEvent: {timestamp: Date.parse(time), utcOffset: 0}});
}
