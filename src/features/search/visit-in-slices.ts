const SLICE_DURATION_MS = 12;

/** Visits `items` in short slices, so that typing is handled in between. Stops when `signal` aborts. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> {
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (Date.now() > sliceEndTime) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
    if (signal?.aborted) return;
    const visit = visitItem(item);
    // An `await` for each of 20,000 synchronous visits would cost more than the visits.
    if (visit) await visit;
  }
}
