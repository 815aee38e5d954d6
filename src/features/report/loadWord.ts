/** The docx library is large, so it does not load with the app. */
export const loadWord = (): Promise<typeof import('./word')> => import('./word');
