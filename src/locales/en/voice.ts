export const voice = {
  assistant: 'Voice assistant',
  hint: 'A speaker button explains each screen',
  explain: 'Explain this screen',
  stop: 'Stop reading',
};
