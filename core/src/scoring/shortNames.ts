import type { PlayerNames } from './format';

const LONGEST_UNCHANGED = 10;

const wordsOf = (name: string): string[] =>
  name.split(' ').filter((word) => word.replace('.', '').length > 1);

/** Names that fit a call or a row of the sheet, and still tell the two players apart. */
export function shortNames(names: PlayerNames): PlayerNames {
  const usingWord = (index: number): PlayerNames => {
    const shorten = (name: string): string =>
      name.length <= LONGEST_UNCHANGED ? name : (wordsOf(name).at(index) ?? name);
    return { A: shorten(names.A), B: shorten(names.B) };
  };
  return [usingWord(0), usingWord(-1)].find(({ A, B }) => A !== B) ?? names;
}
