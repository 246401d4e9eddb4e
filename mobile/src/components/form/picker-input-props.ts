import type { Ref } from 'react';

export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  /** Where a phone's picker opens while there is no value. */
  initialValue: string;
  hasError: boolean;
  onChange: (value: string | null) => void;
  inputRef: Ref<HTMLInputElement>;
}
