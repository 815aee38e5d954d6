/** The server that served the page. */
export const serverAddress = (): string => location.origin;
