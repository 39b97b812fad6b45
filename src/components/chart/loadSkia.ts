/** Skia is linked into the phone app. */
export async function loadSkia(): Promise<void> {}
