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
});

/** The state of the phone's hardware, made anew for each test. */
export const phone = newPhone();
