export const DETAIL_SEPARATOR = ' · ';

/** Joins independent phrases and skips the absent ones. */
export function joinDetails(
  ...details: (string | false | undefined)[]
): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
