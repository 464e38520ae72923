let latest: string | undefined;

export function storePasted(text: string): string {
  if (latest) URL.revokeObjectURL(latest);
  latest = URL.createObjectURL(new Blob([text]));
  return latest;
}
