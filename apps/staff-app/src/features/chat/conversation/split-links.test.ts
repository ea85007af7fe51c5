import { expect, test } from '@jest/globals';

import { splitLinks } from './split-links';

test.each([
  ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
  ['(www.example.org), Http://example.com!', ['https://www.example.org', 'http://example.com']],
  ['https://example.org/Mars_(planet)', ['https://example.org/Mars_(planet)']],
  ['app://reminders javascript:void(0) awww.nice https://', []],
])('"%s" has the links %j', (text, expectedUrls) => {
  const segments = splitLinks(text);

  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
