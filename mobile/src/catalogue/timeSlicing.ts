const SLICE_DURATION_MS = 16;
const NATIVE_SORT_LENGTH = 4096;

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

  /** Returns `strings` in code unit order. One native sort of a long array would block the UI. */
  async sortStrings(strings: readonly string[]): Promise<string[]> {
    if (this.isSliceOver()) {
      await this.yieldToEventLoop();
    }
    if (strings.length <= NATIVE_SORT_LENGTH) {
      return strings.slice().sort();
    }
    const middleIndex = Math.floor(strings.length / 2);
    const left = await this.sortStrings(strings.slice(0, middleIndex));
    const right = await this.sortStrings(strings.slice(middleIndex));
    const merged: string[] = [];
    let leftIndex = 0;
    let rightIndex = 0;
    while (leftIndex < left.length && rightIndex < right.length) {
      const isLeftFirst =
        (left[leftIndex] as string) <= (right[rightIndex] as string);
      const length = merged.push(
        (isLeftFirst ? left[leftIndex++] : right[rightIndex++]) as string,
      );
      if (length % NATIVE_SORT_LENGTH === 0 && this.isSliceOver()) {
        await this.yieldToEventLoop();
      }
    }
    return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
  }
}
