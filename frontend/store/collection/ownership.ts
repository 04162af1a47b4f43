import type { RootState } from '@/store/types';
import { selectOwnedCrystalIds } from './collectionSlice';
import { selectIsCrystalWished } from './wishlistSlice';

type Ownership = 'owned' | 'wished' | 'ownedAndWished';

export function selectOwnership(state: RootState, crystalId: string | null): Ownership | null {
  if (crystalId === null) return null;
  const isOwned = selectOwnedCrystalIds(state).has(crystalId);
  if (selectIsCrystalWished(state, crystalId)) return isOwned ? 'ownedAndWished' : 'wished';
  return isOwned ? 'owned' : null;
}
