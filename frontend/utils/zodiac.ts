import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import type { Crystal, ZodiacSign } from '@/api/generated/endpoints';
import { PRINCIPAL_BIRTHSTONE_IDS, ZODIAC_DETAILS, ZODIAC_SIGNS } from '@/constants/zodiac';
import { parseLocalDate } from './localDate';
import { getCyclicItem } from './sequence';

/** Returns the first day of `sign` and the first day of the next sign, each as MM-DD. */
function getSignInterval(sign: ZodiacSign): { start: string; end: string } {
  const nextSign = getCyclicItem(ZODIAC_SIGNS, ZODIAC_SIGNS.indexOf(sign) + 1);
  return { start: ZODIAC_DETAILS[sign].startMonthDay, end: ZODIAC_DETAILS[nextSign].startMonthDay };
}

/** Returns the tropical sign of a YYYY-MM-DD `birthDate`. */
export function getZodiacSign(birthDate: string): ZodiacSign {
  const monthDay = birthDate.slice('YYYY-'.length);
  const matchingSign = ZODIAC_SIGNS.find((sign) => {
    const { start, end } = getSignInterval(sign);
    return start <= monthDay && monthDay < end;
  });
  // Capricorn spans the new year, so no date lies between its start and its end.
  return matchingSign ?? 'capricorn';
}

/** "23 July – 22 August" */
export function formatSignDates(sign: ZodiacSign): string {
  const { start, end } = getSignInterval(sign);
  // The year is arbitrary, because no sign starts or ends on a leap day.
  const firstDay = parseLocalDate(`2000-${start}`);
  const lastDay = addDays(parseLocalDate(`2000-${end}`), -1);
  return `${format(firstDay, 'd MMMM')} – ${format(lastDay, 'd MMMM')}`;
}

function comparePopularity(first: Crystal, second: Crystal): number {
  return first.popularityTier - second.popularityTier || first.name.localeCompare(second.name);
}

/** Returns the crystals linked with `sign`, the most widely sold first. */
export function listSignCrystals(crystals: Crystal[], sign: ZodiacSign): Crystal[] {
  return crystals.filter(({ zodiac }) => zodiac.includes(sign)).sort(comparePopularity);
}

/** Returns the birthstones of a YYYY-MM-DD `birthDate`: the principal one, then by popularity. */
export function listBirthstones(crystals: Crystal[], birthDate: string): Crystal[] {
  const monthIndex = parseLocalDate(birthDate).getMonth();
  const principalId = PRINCIPAL_BIRTHSTONE_IDS[monthIndex];
  const birthstones = crystals.filter(({ birthMonths }) => birthMonths.includes(monthIndex + 1));
  return [
    ...birthstones.filter(({ id }) => id === principalId),
    ...birthstones.filter(({ id }) => id !== principalId).sort(comparePopularity),
  ];
}
