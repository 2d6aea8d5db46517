/** Returns the messages of `error` and of the errors that caused it. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (error instanceof Error) {
    return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
  }
  return String(error);
}

/** Runs an entry point. A failure prints one message and exits with code 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
