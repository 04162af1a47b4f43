import { getLicenceUrl } from '@/utils/photoCredits';

it.each([
  ['CC BY 2.0', 'https://creativecommons.org/licenses/by/2.0/'],
  ['CC BY-SA 4.0', 'https://creativecommons.org/licenses/by-sa/4.0/'],
  ['CC BY-SA 3.0 nl', 'https://creativecommons.org/licenses/by-sa/3.0/nl/'],
  ['CC0', 'https://creativecommons.org/publicdomain/zero/1.0/'],
])('returns the URL of the licence %s', (licence, expectedUrl) => {
  expect(getLicenceUrl(licence)).toBe(expectedUrl);
});

it.each(['Public domain', 'All rights reserved', 'CC BY'])('returns no URL for "%s"', (licence) => {
  expect(getLicenceUrl(licence)).toBeNull();
});
