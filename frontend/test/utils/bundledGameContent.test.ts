import { FINDER_QUESTIONS } from '@/constants/finder/questions';
import { MOON_PHASES } from '@/constants/moon';
import { PRINCIPAL_BIRTHSTONE_IDS, ZODIAC_DETAILS } from '@/constants/zodiac';
import { readLaunchCrystals } from '@/test/support/launchCatalogue';
import { PROPERTY_TAGS } from '@/utils/finderTags';
import { findHealthClaim } from '../../../backend/src/utils/healthClaims';

const crystalsById = new Map(readLaunchCrystals().map((crystal) => [crystal.id, crystal]));

it.each(Object.entries({ FINDER_QUESTIONS, PROPERTY_TAGS, MOON_PHASES, ZODIAC_DETAILS }))(
  '%s makes no health claim',
  (_name, content) => {
    expect(findHealthClaim(JSON.stringify(content))).toBeNull();
  },
);

it.each(Object.values(MOON_PHASES))(
  '$label has a crystal in the guide that is safe to handle',
  ({ crystalId }) => {
    expect(crystalsById.get(crystalId)).toMatchObject({ hazards: [] });
  },
);

it.each(PRINCIPAL_BIRTHSTONE_IDS.map((id, monthIndex) => [id, monthIndex + 1]))(
  'the guide agrees that %s is a birthstone of month %i',
  (crystalId, month) => {
    expect(crystalsById.get(crystalId).birthMonths).toContain(month);
  },
);
