/** Processes items in order. A failing item does not block the rest; the failures are thrown together. */
export async function processEach<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await processItem(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `${errors.length} of ${items.length} items failed, first with ${String(errors[0])}`,
    );
}
