// A link ends with neither sentence punctuation nor a bracket that it did not open.
const LINK_PATTERN =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/i;

interface TextSegment {
  text: string;
  url?: string;
}

/** Splits `text` into plain segments and web links. */
export function splitLinks(text: string): TextSegment[] {
  // `split` returns the captured links at the odd indexes.
  return text
    .split(LINK_PATTERN)
    .map((part, index) => (index % 2 === 0 ? { text: part } : { text: part, url: getUrl(part) }))
    .filter((segment) => segment.text !== '');
}

/** Android matches a scheme only in lower case, and keyboards capitalize the first letter. */
function getUrl(link: string): string {
  return /^www\./i.test(link)
    ? `https://${link}`
    : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}
