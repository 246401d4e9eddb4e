import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate, formatTime, toIsoDate } from '@wirehand/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { InputFrame } from '../ui/Input';
import { Touchable } from '../ui/Touchable';
import type { PickerInputProps } from './picker-input-props';

const MODES = {
  date: {
    icon: 'calendar-outline',
    toDate: parseISO,
    fromDate: toIsoDate,
    formatValue: formatDate,
  },
  time: {
    icon: 'time-outline',
    toDate: (time: string): Date => parseISO(`2000-01-01T${time}`),
    fromDate: (date: Date): string => format(date, 'HH:mm'),
    formatValue: formatTime,
  },
} as const;

export function PickerInput({
  mode,
  label,
  value,
  initialValue,
  hasError,
  onChange,
}: PickerInputProps): ReactElement {
  const { icon, toDate, fromDate, formatValue } = MODES[mode];
  // Holds the selection while the iOS dialog is open.
  const [pendingDate, setPendingDate] = useState<Date | null>(null);
  const valueText = value ? formatValue(value) : 'Choose';

  function commitDate(date: Date): void {
    onChange(fromDate(date));
    setPendingDate(null);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const date = toDate(value ?? initialValue);
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        mode,
        value: date,
        onValueChange: (_event, pickedDate) => commitDate(pickedDate),
      });
    else setPendingDate(date);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker}>
        <InputFrame icon={icon} hasError={hasError}>
          <AppText variant="input" color={value ? 'heading' : 'hint'} style={styles.value}>
            {valueText}
          </AppText>
        </InputFrame>
      </Touchable>
      {pendingDate && (
        <Dialog
          title={label}
          onClose={() => setPendingDate(null)}
          primaryAction={<Button label="Done" onPress={() => commitDate(pendingDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={pendingDate}
            onValueChange={(_event, date) => setPendingDate(date)}
            style={styles.picker}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { padding: 8 }, picker: { alignSelf: 'center' } });
