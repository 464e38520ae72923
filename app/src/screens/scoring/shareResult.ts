import { Share } from 'react-native';

export async function shareResult(text: string): Promise<void> {
  await Share.share({ message: text });
}
