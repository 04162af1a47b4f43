import { Share } from 'react-native';
import { showErrorToast } from './toast';

/** Opens the system share sheet with `message`. A failure shows a toast. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch {
    showErrorToast('We couldn’t share that. Please try again.');
  }
}
