export const report = {
  title: 'Weekly Report',
  help: 'Choose a week with the arrows, then PDF or Word, and tap Export. The report lists the week’s visits, with the diagnosis, recommendations, purchases and tasks of each one that is done. It needs no signal.',
  kind: 'Format',
  kinds: { pdf: 'PDF', docx: 'Word (DOCX)' },
  holds:
    'Each visit that is done appears with its diagnosis, recommendations, purchases and tasks.',
  share: 'Export',
  empty: 'No visits in that week',
  emptyHint: 'Use the arrows to choose another.',
  failed: 'The report could not be made. Try again, or choose the other format.',
  adviser: 'Adviser: {{name}}',
  farm: 'Farm',
  client: 'Client',
  status: 'Status',
  product: 'Product',
  amount: 'Quantity',
  toBuy: 'To buy',
};
