// A browser has no keychain. The server's content security policy keeps other scripts out.
const KEY = 'sessionToken';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const keepToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);

export const dropToken = async (): Promise<void> => localStorage.removeItem(KEY);
