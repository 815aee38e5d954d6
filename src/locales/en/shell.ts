export const shell = {
  offline: 'Offline. Your work is saved on this phone.',
  offlineShort: 'Offline',
  signInNeeded: 'Sign in again to send your work',
  firstSync: 'Getting your farms',
  firstSyncCount_one: '{{count}} record so far',
  firstSyncCount_other: '{{count}} records so far',
  firstSyncOffline: 'This phone needs signal once to get them. It will go on by itself.',
  openFailed: 'Your logbook could not be opened',
  openFailedHint:
    'Nothing is lost. If it is open in another tab, close that tab. If the phone is full, free some space. Otherwise, update the app.',
  goBack: 'Go back',
  crashed: 'Something went wrong',
  crashedHint: 'Your saved work is safe.',
};
