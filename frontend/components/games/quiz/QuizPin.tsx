import type { ReactNode } from 'react';
import type { Quiz } from '@/api/generated/endpoints';
import { EnamelPin } from '@/components/games/badges/EnamelPin';
import { GUIDE_ARTWORK } from '@/constants/enamel/guideArtwork';
import { HUB_ARTWORK } from '@/constants/enamel/hubArtwork';
import { QUIZ_ARTWORK } from '@/constants/enamel/quizArtwork';
import type { EnamelArtwork } from '@/types/enamelArtwork';
import { createEllipsePath } from '@/utils/svgPaths';

const FRAME_PATH = createEllipsePath(0, 0, 56);

const ARTWORK_BY_KIND: Record<Quiz['kind'], EnamelArtwork> = {
  prize: HUB_ARTWORK.trophy,
  meanings: GUIDE_ARTWORK.book,
  photo: QUIZ_ARTWORK.brilliant,
  realOrFake: GUIDE_ARTWORK.magnifier,
};

interface QuizPinProps {
  kind: Quiz['kind'];
}

/** Fills its parent with the artwork of a quiz. */
export function QuizPin({ kind }: QuizPinProps): ReactNode {
  return <EnamelPin artwork={ARTWORK_BY_KIND[kind]} framePath={FRAME_PATH} />;
}
