export const notices = {
  channel: 'Tasks',
  newTask: 'New task at {{farm}}',
  newTasks_one: '{{count}} new task',
  newTasks_other: '{{count}} new tasks',
  dueToday: 'Due today at {{farm}}',
  task: 'Task',
  taskHelp:
    'This is the task from the notice. Tap Done if you did it, or Couldn’t if you could not.',
};
