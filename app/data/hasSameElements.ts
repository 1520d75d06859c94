/** Compares by reference, in order. */
export function hasSameElements(
  first: readonly unknown[],
  second: readonly unknown[],
): boolean {
  return (
    first.length === second.length &&
    first.every((element, index) => element === second[index])
  );
}
