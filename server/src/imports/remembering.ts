/** A long file repeats a few places and categories, so each is read once. Results are shared. */
export function remembering<Input, Result>(
  read: (input: Input) => Result,
  keyOf: (input: Input) => string = String,
): (input: Input) => Result {
  const results = new Map<string, Result>();
  return (input) => {
    const key = keyOf(input);
    if (!results.has(key)) results.set(key, read(input));
    return results.get(key) as Result;
  };
}
