type Turns = {
  /** Runs beside other shared work. */
  share<T>(work: () => Promise<T>): Promise<T>;
  /** Gives the function that ends the turn. */
  takeAlone(): Promise<() => void>;
};

/** A readers-writer lock that serves in order of arrival, so a read sees each earlier write. */
export function createTurns(): Turns {
  let lastAlone: Promise<unknown> = Promise.resolve();
  let everyone: Promise<unknown> = lastAlone;
  return {
    share(work) {
      const result = lastAlone.then(work);
      everyone = everyone.then(() => result).catch(() => {});
      return result;
    },
    takeAlone: () =>
      new Promise((begin) => {
        everyone = lastAlone = everyone.then(() => new Promise<void>(begin));
      }),
  };
}
