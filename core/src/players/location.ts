export interface Coordinates {
  lat: number;
  lng: number;
}

export const NEARBY_KM = 25;

/** A hundredth of a degree is about a kilometre: enough to find partners, too little to find a home. */
export const roundedLocation = ({ lat, lng }: Coordinates): Coordinates => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});
