// Crashlytics does not run in a browser.
export const reportError = (error: unknown, origin: string): void => console.warn(origin, error);

export const watchUncaughtErrors = (): void => {};
