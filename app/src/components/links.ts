import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { serverUrl } from '../api/client';
import { shareUrl } from './shareUrl';
import { showError, showToast } from './toast';

// expo-linking would replace the app's own page. The web's Linking opens a new tab.
const open = (url: string): Promise<unknown> =>
  Platform.OS === 'web' ? Linking.openURL(url) : openURL(url);

/** Opens an http(s) address outside the app. */
export function openLink(url: string): void {
  if (!/^https?:\/\//i.test(url)) return showToast('This link is not a web address.');
  open(url).catch(() => showToast('Could not open the link.'));
}

export function dial(phone: string): void {
  open(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => showToast('Could not start the call.'));
}

/** Shares the browser address of an app path such as `/tournaments/<id>`. */
export function sharePath(title: string, path: string): void {
  shareUrl(title, serverUrl(`/app${path}`)).catch(showError);
}
