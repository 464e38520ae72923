const [QUOTE, BACKSLASH, COMMA] = [0x22, 0x5c, 0x2c];
const [OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [0x5b, 0x5d, 0x7b, 0x7d];

const MAX_JSON_DEPTH = 32;

/**
 * Why the text is too deep or too wide to parse, if it is. A few bytes of JSON can become a
 * hundred in memory, and each wrong value costs a validation error, so size alone is no bound.
 */
export function jsonShapeFault(text: string, maxValues: number): string | undefined {
  let [depth, values, inString] = [0, 1, false];
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) inString = !inString;
    else if (inString) at += code === BACKSLASH ? 1 : 0;
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) depth -= 1;
    else if (code === OPEN_LIST || code === OPEN_OBJECT || code === COMMA) {
      depth += code === COMMA ? 0 : 1;
      values += 1;
      if (depth > MAX_JSON_DEPTH) return `is nested more than ${MAX_JSON_DEPTH} levels deep`;
      if (values > maxValues) return `holds more than ${maxValues.toLocaleString('en')} values`;
    }
  }
  return undefined;
}
