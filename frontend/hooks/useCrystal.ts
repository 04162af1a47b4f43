import type { Crystal } from '@/api/generated/endpoints';
import { selectCrystalById } from '@/store/guide/catalogueSlice';
import { useAppSelector } from './useAppStore';

/** Returns the guide entry for `id`, or undefined if the catalogue on this device has none. */
export function useCrystal(id: string | null): Crystal | undefined {
  return useAppSelector((state) => selectCrystalById(state, id));
}
