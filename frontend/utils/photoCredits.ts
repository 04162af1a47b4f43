import type { Crystal, CrystalPhoto } from '@/api/generated/endpoints';

const ATTRIBUTION_LICENCE_PATTERN = /^cc by(-sa)? \d\.\d( [a-z]{2,3})?$/;

export interface PhotoCredit {
  id: string;
  crystalName: string;
  photo: CrystalPhoto;
}

export function listPhotoCredits(crystals: Crystal[]): PhotoCredit[] {
  return crystals.flatMap(({ id, name, photos }) =>
    photos.map((photo, index) => ({ id: `${id}/${index}`, crystalName: name, photo })),
  );
}

export function formatAttribution({ author, licence }: CrystalPhoto): string {
  return `${author} · ${licence}`;
}

/** Returns the URL of a Creative Commons licence such as "CC BY-SA 3.0 nl", or null for any other. */
export function getLicenceUrl(licence: string): string | null {
  if (licence === 'CC0') return 'https://creativecommons.org/publicdomain/zero/1.0/';
  const licenceName = licence.toLowerCase();
  if (!ATTRIBUTION_LICENCE_PATTERN.test(licenceName)) return null;
  const licencePath = licenceName.split(' ').slice(1).join('/');
  return `https://creativecommons.org/licenses/${licencePath}/`;
}
