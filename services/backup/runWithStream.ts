import { attemptAsync } from 'es-toolkit';

/** Closes `stream` after `operation`. A failure to close never hides the failure of `operation`. */
export async function runWithStream<Stream extends { close(): Promise<void> }, Result>(
  stream: Stream,
  operation: (stream: Stream) => Promise<Result>,
): Promise<Result> {
  try {
    const result = await operation(stream);
    await stream.close();
    return result;
  } catch (error) {
    await attemptAsync(() => stream.close());
    throw error;
  }
}
