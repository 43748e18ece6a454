const TIME_SLICE_MS = 12;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Calls `processItem` for each of `items`, and lets input and rendering run after every
 * `TIME_SLICE_MS`. A timer can take a whole frame, so yielding after each item would be slow.
 */
export async function processInTimeSlices<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (const item of items) {
    processItem(item);
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
}
