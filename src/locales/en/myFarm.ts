export const myFarm = {
  help: 'This is your farm and its adviser. Tap Call or Message to reach your adviser. Below are the visits, the photos and the settings.',
  farm: 'Farm',
  choose: 'Choose a farm',
  settings: 'Settings',
  join: 'Join Farm',
  joinAnother: 'Add another farm',
  joinHelp:
    'Ask your adviser for their code. Type it here with the name of your farm, then tap Join.',
  joinText: 'Ask your adviser for their code. It has 6 letters and numbers.',
  code: "Adviser's code",
  nameMissing: 'Type the name of your farm',
  joined: '{{farm}} is now linked',
  joinVerb: 'Join',
};
