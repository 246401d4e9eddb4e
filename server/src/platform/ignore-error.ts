/** Resolves to null when `request` fails with an expected error. */
export async function ignoreError<Result>(
  request: Promise<Result>,
  isExpected: (error: unknown) => boolean,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (isExpected(error)) return null;
    throw error;
  }
}
