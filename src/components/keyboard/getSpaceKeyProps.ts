/** A phone activates the focused control on Space by itself. */
export function getSpaceKeyProps(_role: string): object {
  return {};
}
