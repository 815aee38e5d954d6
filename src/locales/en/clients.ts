export const clients = {
  help: 'These are your clients and their farms. Search by farm, owner or crop, and tap a farm to open it. The round button adds a farm for a client who has no account.',
  search: 'Search farm, owner or crop',
  choose: 'Choose a farm',
  none: 'No clients yet',
  noneHint: 'Owners join with your code. For a client with no smartphone, add the farm yourself.',
  noMatch: 'Nothing found',
  noMatchHint: 'Check the spelling, or type fewer letters.',
  addFarm: 'Add a farm',
  addFarmHelp:
    'Add a farm for a client who has no account. Only the farm name is needed. Then tap Save.',
  addFarmHint:
    'This is for a client with no account. An owner who uses the app joins with your code instead.',
  namesake: 'You already have a farm with this name: {{farm}}.',
  myCode: 'My Code',
  myCodeDetail: 'Owners join with it',
  myCodeHelp:
    'Give this code to a farm owner, who types it in the app to join you. Regenerate makes a new code, and the old one stops working.',
  myCodeHint:
    'An owner creates an account, then types this code and the name of the farm. It then appears in Clients.',
  shareCode: 'Share code',
  invitation:
    '{{name}} invites you to {{app}}. Create an owner account, then join with this code: {{code}}',
  regenerate: 'Regenerate',
  regenerateTitle: 'Make a new code?',
  regenerateText: '{{code}} will stop working. Farms that have already joined stay with you.',
  moreHelp:
    'From here you reach your code for owners, the weekly report, the plans and the settings.',
  work: 'Your work',
  account: 'Your account',
  reportDetail: 'PDF or Word, ready to share',
  settingsDetail: 'Profile, language and sync',
};
