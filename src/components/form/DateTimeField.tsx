import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {type ReactElement, useState} from 'react';

import {FieldFrame} from './FieldFrame';
import {PickerBox} from './PickerBox';
import {type FieldProps, useField} from './useField';
import {useDevice} from '../../device/DeviceServices';
import {formatFullDateTime, getCurrentMinute} from '../../utils/timeFormat';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Stack} from '../Layout';
import {Sheet} from '../Sheet';

interface DateTimeFieldProps extends FieldProps {
  placeholder?: string;
  onChange?: (time: string) => void;
}

/** Its form value is an ISO 8601 time, or null while none is chosen. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const {name, label, hint, placeholder, onChange} = props;
  const {dateTimePicker} = useDevice();
  const {value, setValue, error, frameRef} = useField<string | null>(name);
  const [pendingTime, setPendingTime] = useState<string | null>(null);

  function commitTime(time: string): void {
    setValue(time);
    setPendingTime(null);
    onChange?.(time);
  }

  async function openPicker(): Promise<void> {
    const initialTime = value ?? getCurrentMinute();
    if (dateTimePicker.kind === 'inline') {
      setPendingTime(initialTime);
      return;
    }
    const time = await dateTimePicker.pickTime(initialTime);
    if (time) {
      commitTime(time);
    }
  }

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        text={value ? formatFullDateTime(value) : undefined}
        placeholder={placeholder}
        icon={CalendarClock}
        hasError={error !== undefined}
        onPress={openPicker}
      />
      {pendingTime !== null && dateTimePicker.kind === 'inline' && (
        <Sheet title={`${label} (UTC)`} onClose={() => setPendingTime(null)}>
          <Stack align="center">
            <AppText color="textSecondary">{formatFullDateTime(pendingTime)}</AppText>
            <dateTimePicker.Picker time={pendingTime} onChange={setPendingTime} />
          </Stack>
          <Button label="Set time" onPress={() => commitTime(pendingTime)} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
