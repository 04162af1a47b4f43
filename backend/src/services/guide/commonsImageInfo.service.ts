import { compile } from 'html-to-text';
import {
  commonsResponseSchema,
  type CommonsImageInfo,
  type CommonsResponse,
} from '../../validators/commons.validator.ts';
import { CommonsError, type CommonsClient } from './commonsClient.service.ts';

// Commons accepts 50, but 50 long titles can exceed the usual 8 KB limit on a URL.
export const MAX_TITLES_PER_QUERY = 40;

const COMMONS_PAGE_URL_PREFIX = 'https://commons.wikimedia.org/wiki/';

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    // Commons templates repeat their text in hidden elements.
    { selector: '[style*="display: none"]', format: 'skip' },
    { selector: '[style*="display:none"]', format: 'skip' },
    ...['ul', 'li', 'dd', 'td', 'th'].map((selector) => ({ selector, format: 'block' })),
  ],
});

export function isCommonsPageUrl(url: string): boolean {
  return url.startsWith(COMMONS_PAGE_URL_PREFIX);
}

/** Returns the title, such as `File:Raw_opal.jpg`, of the Commons page at `pageUrl`. */
export function getCommonsTitle(pageUrl: string): string {
  return decodeURIComponent(pageUrl.slice(COMMONS_PAGE_URL_PREFIX.length)).normalize();
}

/** Returns whether `url` is under wikimedia.org over HTTPS, or on the host of `apiUrl`. */
export function isAllowedDownloadUrl(url: URL, apiUrl: string): boolean {
  const isWikimediaUrl = url.protocol === 'https:' && url.hostname.endsWith('.wikimedia.org');
  return isWikimediaUrl || url.hostname === new URL(apiUrl).hostname;
}

function getFieldText(field?: { value: string }): string {
  return convertHtmlToText(field?.value ?? '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the author and licence as plain text. Each is empty when Commons does not state it. */
export function getCommonsCredit({ extmetadata }: CommonsImageInfo): {
  author: string;
  licence: string;
} {
  return {
    author: getFieldText(extmetadata.Artist) || getFieldText(extmetadata.Attribution),
    licence: getFieldText(extmetadata.LicenseShortName),
  };
}

async function fetchQueryResponse(
  client: CommonsClient,
  titles: string[],
): Promise<CommonsResponse> {
  const url = new URL(client.apiUrl);
  url.search = new URLSearchParams({
    action: 'query',
    format: 'json',
    formatversion: '1',
    redirects: '1',
    prop: 'imageinfo',
    iiprop: 'url|mime|extmetadata',
    iiurlwidth: '960',
    iiextmetadatafilter: 'Artist|Attribution|LicenseShortName',
    titles: titles.join('|'),
  }).toString();
  const body = await client.fetchBody(url);
  try {
    return commonsResponseSchema.parse(JSON.parse(body.toString()));
  } catch (cause) {
    throw new CommonsError(`${url.host} did not respond with imageinfo JSON`, { cause });
  }
}

/** Resolves to the image info of each of `titles`, in order, with undefined for a missing file. */
export async function fetchImageInfos(
  client: CommonsClient,
  titles: string[],
): Promise<(CommonsImageInfo | undefined)[]> {
  const response = await fetchQueryResponse(client, titles);
  if ('error' in response) {
    throw new CommonsError(`Commons API error ${response.error.code} (${response.error.info})`);
  }
  const { normalized, redirects, pages } = response.query;
  return titles.map((requestedTitle) => {
    let title = requestedTitle;
    for (const { from, to } of [...normalized, ...redirects]) {
      if (from === title) title = to;
    }
    return Object.values(pages).find((page) => page.title === title)?.imageinfo[0];
  });
}
