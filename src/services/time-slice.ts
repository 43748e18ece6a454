import { logError } from '../logging/logger';

const TIME_SLICE_MS = 12;

/** A long computation, written as a generator that yields wherever it may be interrupted. */
export type Steps<Result> = Generator<void, Result>;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Runs `steps`, and lets input and rendering run after every `TIME_SLICE_MS`. A timer can take a
 * whole frame, so pausing at each step would be slow. Rejects once `signal` is aborted.
 */
export async function runInTimeSlices<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) {
      throw new Error('The computation was aborted');
    }
    step = steps.next();
  }
  return step.value;
}

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` for an effect. The returned function cancels them, and `onResult` with them. */
export function startInTimeSlices<Result>(
  steps: Steps<Result>,
  onResult: (result: Result) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  runInTimeSlices(steps, signal).then(
    result => {
      if (!signal.aborted) {
        onResult(result);
      }
    },
    error => {
      if (!signal.aborted) {
        logError(error);
      }
    },
  );
  return () => controller.abort();
}
