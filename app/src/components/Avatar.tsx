import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../api/client';
import { colors, radius } from '../theme/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A path on the server, as the API gives it. */
  photoUrl?: string | null;
  size?: number;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

/** The initials stay under the photo, so they show while it loads or if it cannot. */
export function Avatar({ name, photoUrl, size = 40 }: AvatarProps): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.38, lineHeight: size }]}
      >
        {initialsOf(name)}
      </Text>
      {photoUrl ? <Image source={serverUrl(photoUrl)} alt="" style={styles.photo} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.raised },
  initials: { color: colors.text, fontWeight: '700', textAlign: 'center' },
  photo: { position: 'absolute', inset: 0 },
});
