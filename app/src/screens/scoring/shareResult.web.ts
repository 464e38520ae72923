import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../../components/toast';

/** Desktop browsers mostly have no share sheet, so there the text is copied. */
export async function shareResult(text: string): Promise<void> {
  // Sharing rejects when the person closes the sheet.
  if (navigator.share) return navigator.share({ text }).catch(() => undefined);
  showToast((await setStringAsync(text)) ? 'Result copied' : 'Could not copy the result');
}
