/** Builds a screen-reader label from the parts that are present, with a pause after each. */
export function joinLabelParts(parts: readonly (string | null)[]): string {
  return parts.filter((part) => part !== null).join('. ');
}
