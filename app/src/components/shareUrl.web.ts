import { showToast } from './toast';

/** Desktop browsers mostly have no share sheet, so there the link is copied. */
export async function shareUrl(title: string, url: string): Promise<void> {
  if (navigator.share) {
    // It rejects when the person closes the sheet.
    await navigator.share({ title, url }).catch(() => undefined);
    return;
  }
  const { setStringAsync } = await import('expo-clipboard');
  await setStringAsync(url);
  showToast('Link copied');
}
