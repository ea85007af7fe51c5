import deburr from 'lodash.deburr';

/** Returns whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = deburr(text).toLowerCase();
  const searchTerms = deburr(searchText).toLowerCase().split(/\s+/);
  return searchTerms.every((term) => normalizedText.includes(term));
}
