import { parseDollars } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Icon } from '../ui/Icon';
import { Input, type InputProps } from '../ui/Input';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** Stores null instead of an empty string. */
  isNullable?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isNullable,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        hasError={fieldState.invalid}
        value={typeof value === 'string' ? value : ''}
        onChangeText={(text) => onChange(isNullable && text.trim() === '' ? null : text)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function EmailField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <Touchable
      aria-label={isVisible ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsVisible(!isVisible)}
      style={{ alignItems: 'center' }}
    >
      <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} />
    </Touchable>
  );
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

/** Shows dollars as typed and stores cents: null when empty, NaN when unreadable. */
export function MoneyField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [text, setText] = useState(Number.isFinite(value) ? (value / 100).toFixed(2) : '');

  function changeText(newText: string): void {
    setText(newText);
    onChange(newText.trim() === '' ? null : parseDollars(newText));
  }
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        icon="logo-usd"
        inputMode="decimal"
        aria-label={label}
        hasError={fieldState.invalid}
        value={text}
        onChangeText={changeText}
        {...inputProps}
      />
    </FieldFrame>
  );
}
