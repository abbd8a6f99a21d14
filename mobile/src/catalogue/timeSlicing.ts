const SLICE_DURATION_MS = 16;

/** Divides one long computation into slices, so that input and rendering run between them. */
export class TimeSlicer {
  private startedAtMs = Date.now();

  isSliceOver(): boolean {
    // The absolute value covers a device clock that is set back.
    return Math.abs(Date.now() - this.startedAtMs) >= SLICE_DURATION_MS;
  }

  async yieldToEventLoop(): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    this.startedAtMs = Date.now();
  }

  /** Calls `visitItem` for each of `items`, and reads the clock once per `stride` items. */
  async visitItems<Item>(
    items: readonly Item[],
    visitItem: (item: Item, index: number) => void,
    stride = 8,
  ): Promise<void> {
    for (let index = 0; index < items.length; index++) {
      visitItem(items[index] as Item, index);
      if (index % stride === 0 && this.isSliceOver()) {
        await this.yieldToEventLoop();
      }
    }
  }
}
