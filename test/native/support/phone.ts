declare global {
  var outside: typeof import('./outside');
}

export const newPhone = () => ({
  locale: { languageCode: 'en', regionCode: 'US', languageTag: 'en-US' },
  keychain: new Map<string, string>(),
  /** A locked iPhone cannot read its keychain. */
  locked: false,
  /** The folder that holds its databases. */
  disk: '',
  notices: {
    granted: false,
    /** What its user answers to the prompt. */
    wouldAllow: true,
    prompts: 0,
    channels: new Set<string>(),
    scheduled: new Map<string, object>(),
    shown: [] as object[],
    lastTap: null as object | null,
  },
});

/** The state of the phone's hardware, made anew for each test. */
export const phone = newPhone();
