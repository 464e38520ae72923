import { StyleSheet } from 'react-native';

/** A browser turns a created style into classes once, but works an inline one out on every draw. */
function oncePerColor<Style extends object>(
  styleOf: (color: string) => Style,
): (color: string) => Style {
  const made = new Map<string, Style>();
  return (color) => {
    const style = made.get(color) ?? StyleSheet.create({ style: styleOf(color) }).style;
    made.set(color, style);
    return style;
  };
}

export const inked = oncePerColor((color) => ({ color }));
export const filled = oncePerColor((backgroundColor) => ({ backgroundColor }));
export const edged = oncePerColor((borderColor) => ({ borderColor }));
