export const account = {
  heading: 'Account',
  changePassword: 'Change password',
  changePasswordHelp: 'Type your current password and a new one, then tap Change password.',
  changePasswordText: 'Your other phones will ask you to sign in again.',
  currentPassword: 'Current password',
  passwordChanged: 'Password changed',
  download: 'Download my data',
  delete: 'Delete my account',
  deleteHelp:
    'To delete your account for good, type your password and tap Delete my account. To keep it, tap Back.',
  deleteWarning: 'This cannot be undone.',
  deleteText: {
    adviser:
      'Your name, phone, email and dictations are erased, with your clients who have no account and all that is on this phone, sent or not. Owners keep the history of their farms.',
    owner:
      'Your name, phone and email are erased, with all that is on this phone, sent or not. Your adviser keeps the history of the farm.',
  },
  deleted: 'Your account was deleted',
  signOutQuestion: 'Sign out?',
  signOutText: 'Everything has been sent. You will need signal and your password to come back in.',
  signOutUnsent:
    'Some of your work has not been sent yet. It stays on this phone for {{email}}, and is sent when you sign in here again.',
  signOutVerb: 'Yes, sign out',
};
