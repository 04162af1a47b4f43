import type { Quiz } from '@/api/generated/endpoints';
import { GAME_ARTWORK } from '@/constants/enamel/gameArtwork';
import { GUIDE_ARTWORK } from '@/constants/enamel/guideArtwork';
import { QUIZ_ARTWORK } from '@/constants/enamel/quizArtwork';
import type { EnamelArtwork } from '@/types/artwork';

export const ARTWORK_BY_QUIZ_KIND: Record<Quiz['kind'], EnamelArtwork> = {
  prize: GAME_ARTWORK.trophy,
  meanings: GUIDE_ARTWORK.book,
  photo: QUIZ_ARTWORK.brilliant,
  realOrFake: GUIDE_ARTWORK.magnifier,
};
