import type { AddressMatch } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAddressSearch } from '../../api/jobs';
import { TextField } from '../../components/form/text-fields';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useDebouncedValue } from '../../utils/use-debounced-value';
import type { JobFormState } from './use-job-form';

const MIN_SEARCH_LENGTH = 3;

const PRECISION_DETAILS: Record<AddressMatch['precision'], string | null> = {
  address: null,
  street: 'Street only. You place the pin.',
  zip: 'ZIP area. You place the pin.',
  city: 'City only. You place the pin.',
};

function Suggestions({
  text,
  onSelect,
}: {
  text: string;
  onSelect: (match: AddressMatch) => void;
}): ReactElement {
  const { data: matches, isError } = useAddressSearch({ text });
  if (isError || matches?.length === 0)
    return (
      <Notice
        tone="neutral"
        message="We can't suggest that address. Keep it as typed and place the pin below."
      />
    );
  return (
    <>
      {matches?.map((match) => (
        <ListRow
          key={match.label}
          icon="location"
          title={match.label}
          detail={PRECISION_DETAILS[match.precision]}
          onPress={() => onSelect(match)}
        />
      ))}
    </>
  );
}

interface AddressFieldProps {
  form: JobFormState;
  onEdit: () => void;
  onSelect: (match: AddressMatch) => void;
}

export function AddressField({ form, onEdit, onSelect }: AddressFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  function changeText(text: string): void {
    form.setValue('address', text, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
    setTypedText(text);
    onEdit();
  }

  function selectMatch(match: AddressMatch): void {
    // A coarse match would replace the house number that the user typed.
    if (match.precision === 'address')
      form.setValue('address', match.label, { shouldValidate: true });
    setTypedText('');
    Keyboard.dismiss();
    onSelect(match);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="address"
        label="Address"
        icon="location-outline"
        autoCorrect={false}
        maxLength={200}
        onChangeText={changeText}
      />
      {typedText !== '' && searchText.length >= MIN_SEARCH_LENGTH && (
        <Suggestions text={searchText} onSelect={selectMatch} />
      )}
    </>
  );
}
