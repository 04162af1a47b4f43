import type { Crystal, Quiz } from '@/api/generated/endpoints';
import type { CollectionItem, WishlistItem } from './collection';
import type { JournalDraw } from './journal';

/** The latest time that a guide entry was opened. */
export interface CrystalView {
  crystalId: string;
  viewedAt: string;
}

export interface QuizResult {
  quizId: string;
  kind: Quiz['kind'];
  /** Null for a prize quiz that the server has not scored. */
  score: number | null;
  total: number;
  finishedAt: string;
}

export interface CompletedChallenge {
  weekKey: string;
  title: string;
  completedAt: string;
}

/** Everything on the device that counts towards a challenge or a badge. */
export interface GameActivity {
  crystalsById: ReadonlyMap<string, Crystal>;
  draws: JournalDraw[];
  crystalViews: CrystalView[];
  quizResults: QuizResult[];
  completedChallenges: CompletedChallenge[];
  collectionItems: CollectionItem[];
  wishlistItems: WishlistItem[];
}
