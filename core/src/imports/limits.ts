export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

/** A report counts every row, but spells out only this many of each outcome. */
export const MAX_LISTED_ROWS = 5_000;

export const TOO_LARGE = `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import the parts.`;
export const TOO_MANY_ROWS = `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split it and import the parts.`;
