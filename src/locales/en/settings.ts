export const settings = {
  title: 'Settings',
  help: 'Here you can change your name, your phone and the language, turn this voice off, and see whether your work has been sent. Sign out is at the bottom.',
  profile: 'Name and phone',
  profileHelp: 'Change your name or your phone number, then tap Save.',
  noPhone: 'No phone number',
  addPhone: 'Add my number',
  askForPhone: {
    adviser: 'Add your phone number, so that owners can call or message you with one tap.',
    owner: 'Add your phone number, so that your adviser can call you.',
  },
  language: 'Language',
  phoneLanguage: 'Same as phone',
  version: 'Version {{version}}',
};
