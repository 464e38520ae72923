import { Share } from 'react-native';

export async function shareUrl(title: string, url: string): Promise<void> {
  await Share.share({ title, message: `${title}\n${url}` });
}
