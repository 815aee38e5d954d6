export const places = {
  field: 'Plot or storehouse',
  wholeFarm: 'Whole farm',
  name: 'Name',
  notes: 'Notes',
  plot: {
    one: 'Plot',
    many: 'Plots',
    add: 'Add a plot',
    edit: 'Edit plot',
    delete: 'Delete plot',
  },
  storehouse: {
    one: 'Storehouse',
    many: 'Storehouses',
    add: 'Add a storehouse',
    edit: 'Edit storehouse',
    delete: 'Delete storehouse',
  },
  help: 'This is a plot or storehouse, with the visits, tasks and photos that name it. The buttons at the top edit or delete it.',
  formHelp: 'Give it a name. The rest is optional. Then tap Save.',
  deleteTitle: 'Delete {{name}}?',
  deleteText: 'Its visits, tasks and photos stay with the farm.',
  empty: {
    visits: 'No visits here yet',
    tasks: 'No tasks here yet',
  },
  emptyHint: 'Choose {{name}} on a visit or a task, and it is listed here.',
};
