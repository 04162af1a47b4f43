import type { Quiz } from '@/api/generated/endpoints';
import { GUIDE_ARTWORK } from '@/constants/enamel/guideArtwork';
import { HUB_ARTWORK } from '@/constants/enamel/hubArtwork';
import { QUIZ_ARTWORK } from '@/constants/enamel/quizArtwork';
import type { EnamelArtwork } from '@/types/artwork';

export const ARTWORK_BY_QUIZ_KIND: Record<Quiz['kind'], EnamelArtwork> = {
  prize: HUB_ARTWORK.trophy,
  meanings: GUIDE_ARTWORK.book,
  photo: QUIZ_ARTWORK.brilliant,
  realOrFake: GUIDE_ARTWORK.magnifier,
};
