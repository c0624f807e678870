import {useMemo} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DayPickerProps} from './date-picker.service';

const twoDigits = (value: number) => String(value).padStart(2, '0');

// The picker works in the phone's time zone, so days go in and out as local dates.
export function ModalDayPicker({day, onPick, onCancel}: DayPickerProps) {
  const date = useMemo(() => new Date(`${day}T12:00:00`), [day]);
  return (
    <DateTimePickerModal
      isVisible
      mode="date"
      date={date}
      onConfirm={picked =>
        onPick(
          `${picked.getFullYear()}-${twoDigits(picked.getMonth() + 1)}-${twoDigits(picked.getDate())}`,
        )
      }
      onCancel={onCancel}
    />
  );
}
