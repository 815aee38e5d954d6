/** The server that served the page. In development that is Metro, with the API on port 3000. */
export const serverAddress = (): string =>
  __DEV__ ? `http://${location.hostname}:3000` : location.origin;
