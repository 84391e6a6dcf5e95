export type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each job after the previous one has settled. */
export function createSerialQueue(): Enqueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    // The caller receives the rejection through `result`; the queue only needs to continue.
    lastJob = result.catch(() => undefined);
    return result;
  };
}
