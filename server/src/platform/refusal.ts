/** An answer of "no", with a message that the app shows as it is. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** The row, or a 404 that names what is missing. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === undefined || row === null) throw new Refusal(404, `${what} not found`);
  return row;
}
