import { format } from 'date-fns';

import type { DateTimePickerProps } from '@/platform/types';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function DateTimePicker({ value, minimumDate, colorScheme, onChange }: DateTimePickerProps) {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={format(value, INPUT_FORMAT)}
      min={format(minimumDate, INPUT_FORMAT)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        colorScheme,
        padding: 12,
        border: '1px solid gray',
        borderRadius: 8,
        font: '16px Poppins_400Regular',
      }}
    />
  );
}
