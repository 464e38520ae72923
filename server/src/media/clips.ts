const MP4_BRANDS = /^(iso[m2-6]|mp4[12]|avc1|M4V )$/;
const WEBM_SIGNATURE = '1a45dfa3';

/** The extension for a video's container, or null for anything else. HEIC photos share MP4's box. */
export function clipExtension(bytes: Buffer): string | null {
  if (bytes.toString('hex', 0, 4) === WEBM_SIGNATURE) return 'webm';
  if (bytes.toString('latin1', 4, 8) !== 'ftyp') return null;
  const brand = bytes.toString('latin1', 8, 12);
  if (brand === 'qt  ') return 'mov';
  return MP4_BRANDS.test(brand) ? 'mp4' : null;
}
