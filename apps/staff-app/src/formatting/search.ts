import deburr from 'lodash.deburr';

/** Returns whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  const searchTerms = normalizeText(searchText).split(/\s+/);
  return searchTerms.every((term) => normalizedText.includes(term));
}

function normalizeText(text: string): string {
  // `deburr` maps letters only up to U+017F, but removes the combining marks of any other.
  const unaccentedText = deburr(text.normalize('NFD'));
  // The iOS keyboard types a curly apostrophe.
  return unaccentedText.toLowerCase().replace(/[‘’]/g, "'");
}
