export const voice = {
  explain: 'Explain this screen',
  stop: 'Stop reading',
};
