/** The URL parameters that the preview was opened with. See docs/development.md. */
export const parameters = new URLSearchParams(location.search);

export function getEnumParameter<Value extends string>(
  name: string,
  values: readonly Value[],
): Value | undefined {
  return values.find(value => value === parameters.get(name));
}

export function reloadWithParameter(name: string, value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  location.assign(url);
}

export function removeParameterFromUrl(name: string): void {
  const url = new URL(location.href);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
}
