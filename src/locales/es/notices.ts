import type { notices as en } from '../en/notices';

export const notices: typeof en = {
  channel: 'Tareas',
  newTask: 'Nueva tarea en {{farm}}',
  newTasks_one: '{{count}} tarea nueva',
  newTasks_other: '{{count}} tareas nuevas',
  dueToday: 'Para hoy en {{farm}}',
  task: 'Tarea',
  taskHelp: 'Esta es la tarea del aviso. Toque Hecho si la hizo, o No pude si no fue posible.',
};
