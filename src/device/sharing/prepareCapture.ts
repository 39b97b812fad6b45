/** A phone already has everything that a capture needs. */
export async function prepareCapture(): Promise<void> {}
