import { type ReactElement, useState } from 'react';
import { TEXT_STYLES } from '../../theme/tokens';
import { useIsDarkTheme } from '../../theme/use-theme';
import { useTextColor } from '../ui/AppText';
import { InputFrame } from '../ui/Input';
import type { PickerInputProps } from './picker-input-props';

export function PickerInput({
  mode,
  label,
  value,
  hasError,
  onChange,
  inputRef,
}: PickerInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const color = useTextColor(value ? 'heading' : 'hint');
  const colorScheme = useIsDarkTheme() ? 'dark' : 'light';
  return (
    <InputFrame hasError={hasError} isFocused={isFocused}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        aria-invalid={hasError}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value === '' ? null : target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          ...TEXT_STYLES.input,
          color,
          colorScheme,
          flex: 1,
          minWidth: 0,
          padding: '12px 4px 12px 10px',
          border: 0,
          outline: 0,
          background: 'none',
        }}
      />
    </InputFrame>
  );
}
