import { type ReactElement, useState } from 'react';
import { useDebouncedValue } from '../../utils/use-debounced-value';
import type { EmptyStateProps } from './EmptyState';
import { Input } from './Input';

/** Returns the debounced search text, undefined while it is empty, and the input to render. */
export function useSearchInput(label: string): [search: string | undefined, input: ReactElement] {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const input = (
    <Input
      icon="search"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      maxLength={100}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
  return [search === '' ? undefined : search, input];
}

export const NO_SEARCH_RESULTS: EmptyStateProps = {
  icon: 'search',
  title: 'No matches',
  message: 'Check the spelling, or try fewer words.',
};
