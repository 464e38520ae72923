import { pinLabel, type Pin } from '@squash/core/venues/map';
import Constants from 'expo-constants';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { EmptyState } from '../../../components/states';
import { Text } from '../../../components/Text';
import { colors, radius, space, TOUCH_TARGET } from '../../../theme/theme';
import type { PinMapProps } from './mapProps';
import { regionAround, viewOf } from './region';

function GoogleMap({ start, pins, onMove, onOpen }: PinMapProps): ReactNode {
  const map = useRef<MapView>(null);
  const { width } = useWindowDimensions();
  const [initialRegion] = useState(() => regionAround(start));

  function press({ lat, lng, splitsAt, venues }: Pin): void {
    if (splitsAt === null) return onOpen(venues);
    // Half a level more, so that the zoom worked out from the new region is not just short of it.
    map.current?.animateCamera({ center: { latitude: lat, longitude: lng }, zoom: splitsAt + 0.5 });
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel="Map of venues"
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => onMove(viewOf(initialRegion, width))}
      onRegionChangeComplete={(region) => onMove(viewOf(region, width))}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          accessibilityLabel={pinLabel(pin)}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={colors.accent}
          onPress={() => press(pin)}
        >
          {pin.count > 1 ? (
            <View style={styles.cluster}>
              <Text variant="label">{pin.count}</Text>
            </View>
          ) : undefined}
        </Marker>
      ))}
    </MapView>
  );
}

export function PinMap(props: PinMapProps): ReactNode {
  const hasKey: unknown = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS];
  if (hasKey) return <GoogleMap {...props} />;
  return (
    <EmptyState
      icon="map-outline"
      title="The map is not available in this build"
      message="It was made without a Google Maps key. The lists have the same venues."
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
});
