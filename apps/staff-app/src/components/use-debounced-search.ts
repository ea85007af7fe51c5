import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 250;

interface DebouncedSearch {
  /** The trimmed text, updated once the user pauses. */
  search: string;
  /** Spread onto a `SearchField`. */
  fieldProps: { value: string; onChangeText(text: string): void };
}

/** The state of a search that the server runs. */
export function useDebouncedSearch(): DebouncedSearch {
  const [value, onChangeText] = useState('');
  const [search] = useDebounce(value.trim(), SEARCH_DELAY_MS);
  return { search, fieldProps: { value, onChangeText } };
}
