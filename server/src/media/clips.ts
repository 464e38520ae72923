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

/** Where cameras write the place, the device and XMP. */
const METADATA_BOXES = ['udta', 'meta', 'uuid'];
/** The boxes to look inside, from the outermost. */
const BOX_PATH = ['moov', 'trak'];

function blankBoxes(bytes: Buffer, depth: number): void {
  for (let at = 0; at + 8 <= bytes.length;) {
    const stated = bytes.readUInt32BE(at);
    // A size of 1 says that the true one follows the name, and 0 that the box runs to the end.
    const header = stated === 1 ? 16 : 8;
    if (at + header > bytes.length) return;
    const size = stated === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : stated || bytes.length - at;
    if (size < header) return;
    const name = bytes.toString('latin1', at + 4, at + 8);
    if (METADATA_BOXES.includes(name)) {
      bytes.write('free', at + 4, 'latin1');
      bytes.subarray(at + header, at + size).fill(0);
    } else if (name === BOX_PATH[depth]) {
      blankBoxes(bytes.subarray(at + header, at + size), depth + 1);
    }
    at += size;
  }
}

/** Turns an MP4's or a MOV's tags into padding of the same length, so the frames stay where they are. */
export const blankClipTags = (bytes: Buffer): void => blankBoxes(bytes, 0);
