import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

export function generateUuid(): string {
  // React Native has no global crypto for uuid to use.
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
