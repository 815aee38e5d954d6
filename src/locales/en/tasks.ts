export const tasks = {
  help: 'These are your clients’ tasks, by farm. Choose Done or Couldn’t to read the owners’ answers. Tap a task to open it. The round button adds one.',
  show: 'Show',
  status: {
    open: 'To do',
    overdue: 'Overdue',
    done: 'Done',
    could_not: "Couldn't",
  },
  repeats: {
    none: 'Once',
    weekly: 'Every week',
    biweekly: 'Every 2 weeks',
    monthly: 'Every month',
  },
  empty: {
    open: 'Nothing to do',
    done: 'Nothing done yet',
    could_not: 'No task was left undone',
  },
  emptyHint: 'Reminders that you dictate become tasks, and the owners’ answers arrive here.',
  task: 'Task',
  add: 'New task',
  edit: 'Edit task',
  taskHelp:
    'This is one task, with the owner’s answer if there is one. You can edit it, stop it repeating or delete it.',
  formHelp:
    'Say what must be done, on which farm and by when, and whether it repeats. Then tap Save.',
  title: 'Title',
  dueDate: 'Due date',
  repeat: 'Repeat',
  reason: 'Reason',
  saved: 'Task saved',
  fromVisit: 'The visit it came from',
  noAccount: 'This client has no account, so you answer for them.',
  undoAnswer: 'Undo answer',
  stopRepeating: 'Stop repeating',
  stopped: 'It will not repeat again',
  delete: 'Delete task',
  deleteTitle: 'Delete this task?',
  deleteText: 'It goes from the owner’s phone too. This cannot be undone.',
  deleteSeriesText:
    'It goes from the owner’s phone too, and will not repeat. This cannot be undone.',
};
