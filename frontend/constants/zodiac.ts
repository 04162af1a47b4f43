import type { ZodiacSign } from '@/api/generated/endpoints';

interface ZodiacDetails {
  /** The first day of the sign in the tropical zodiac, as MM-DD. */
  startMonthDay: string;
  element: 'Fire' | 'Earth' | 'Air' | 'Water';
  /** The character that tradition gives the sign. */
  traits: string;
}

export const ZODIAC_DETAILS: Record<ZodiacSign, ZodiacDetails> = {
  aries: { startMonthDay: '03-21', element: 'Fire', traits: 'bold, eager and direct' },
  taurus: { startMonthDay: '04-20', element: 'Earth', traits: 'steady, loyal and patient' },
  gemini: { startMonthDay: '05-21', element: 'Air', traits: 'curious, quick and witty' },
  cancer: { startMonthDay: '06-21', element: 'Water', traits: 'caring, intuitive and devoted' },
  leo: { startMonthDay: '07-23', element: 'Fire', traits: 'warm, proud and generous' },
  virgo: { startMonthDay: '08-23', element: 'Earth', traits: 'thoughtful, precise and kind' },
  libra: { startMonthDay: '09-23', element: 'Air', traits: 'fair, gracious and charming' },
  scorpio: { startMonthDay: '10-23', element: 'Water', traits: 'deep, passionate and brave' },
  sagittarius: { startMonthDay: '11-22', element: 'Fire', traits: 'free, frank and hopeful' },
  capricorn: { startMonthDay: '12-22', element: 'Earth', traits: 'wise, driven and dependable' },
  aquarius: { startMonthDay: '01-20', element: 'Air', traits: 'original, open and inventive' },
  pisces: { startMonthDay: '02-19', element: 'Water', traits: 'gentle, dreamy and artistic' },
};

/** In zodiac order, from Aries. */
export const ZODIAC_SIGNS = Object.keys(ZODIAC_DETAILS) as ZodiacSign[];

/** The stroked SVG path of each sign's symbol, in a 24 × 24 view box. */
export const ZODIAC_GLYPH_PATHS: Record<ZodiacSign, string> = {
  aries:
    'M12 21C12 12 10.5 4 6.3 4C2.2 4 1.6 9.6 5 10.6M12 21C12 12 13.5 4 17.7 4C21.8 4 22.4 9.6 19 10.6',
  taurus:
    'M12 9.4a5.8 5.8 0 1 0 0 11.6a5.8 5.8 0 1 0 0-11.6M3.5 3.2C8 3.2 6.6 9.4 12 9.4S16 3.2 20.5 3.2',
  gemini: 'M4 3.5Q12 7.5 20 3.5M4 20.5Q12 16.5 20 20.5M8.7 5.2V18.8M15.3 5.2V18.8',
  cancer:
    'M21 7.4C16 3.6 8.5 3.8 4.4 7.2a3.1 3.1 0 1 0 4 4.74a3.1 3.1 0 1 0-4-4.74M3 16.6C8 20.4 15.5 20.2 19.6 16.8a3.1 3.1 0 1 0-4-4.74a3.1 3.1 0 1 0 4 4.74',
  leo: 'M10 14a3.2 3.2 0 1 0-6.4 0a3.2 3.2 0 1 0 6.4 0C10 11.5 8.4 10 8.4 7.4C8.4 1.6 17.6 1.6 17.6 7.4C17.6 11 14.8 14.5 14.8 18C14.8 21.4 18.8 22 20.4 19',
  virgo:
    'M2 4.5Q4 4.5 4 7.5V17M4 7.5C4 3.2 9.2 3.2 9.2 7.5V17M9.2 7.5C9.2 3.2 14.4 3.2 14.4 7.5V14Q14.4 19.5 20 21M14.4 11.5C16 7 21 8 20.5 12.5Q19.8 18 12.5 20.5',
  libra: 'M3 19.5H21M3 15H9V13.6A5 5 0 1 1 15 13.6V15H21',
  scorpio:
    'M2 4.5Q4 4.5 4 7.5V17.5M4 7.5C4 3.2 9.4 3.2 9.4 7.5V17.5M9.4 7.5C9.4 3.2 14.8 3.2 14.8 7.5V15Q14.8 18.5 18.3 18.5H22M19.6 16 22 18.5 19.6 21',
  sagittarius: 'M4 20 20 4M12 4H20V12M6 11 13 18',
  capricorn:
    'M2.5 5.5C5 3.5 6.5 8 7 14C7.5 8 9 4 11 4C14.5 4 11.5 17.5 17.5 17.5C22.5 17.5 22.5 11 18.2 11C13.5 11 15.5 20.5 9.5 20.5',
  aquarius:
    'M2.5 10.5 7 6.5 8.8 10.5 13.3 6.5 15.1 10.5 19.6 6.5 21.5 10.5M2.5 17.5 7 13.5 8.8 17.5 13.3 13.5 15.1 17.5 19.6 13.5 21.5 17.5',
  pisces: 'M5 3.5C10.5 8 10.5 16 5 20.5M19 3.5C13.5 8 13.5 16 19 20.5M5 12H19',
};

/**
 * The crystal id of each month's principal British birthstone, from January. The catalogue's
 * `birthMonths` also covers alternatives and varieties, but does not rank them.
 */
export const PRINCIPAL_BIRTHSTONE_IDS = [
  'garnet',
  'amethyst',
  'aquamarine',
  'diamond',
  'emerald',
  'pearl',
  'ruby',
  'peridot',
  'sapphire',
  'precious-opal',
  'topaz',
  'tanzanite',
];
