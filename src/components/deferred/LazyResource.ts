/** A value that is loaded once, on demand. A failed load is not cached, so it can be retried. */
export class LazyResource<Value> {
  /** Null until a load has succeeded. */
  value: Value | null = null;
  private pendingLoad: Promise<Value> | null = null;

  constructor(private readonly loadValue: () => Promise<Value>) {}

  async load(): Promise<Value> {
    this.pendingLoad ??= this.loadValue();
    try {
      this.value = await this.pendingLoad;
      return this.value;
    } catch (error) {
      this.pendingLoad = null;
      throw error;
    }
  }
}
