import type { tasks as en } from '../en/tasks';

export const tasks: typeof en = {
  help: 'Estas son las tareas de sus clientes, por finca. Elija Hechas o No se pudo para leer las respuestas. Toque una tarea para abrirla. El botón redondo agrega una.',
  show: 'Mostrar',
  filters: { open: 'Por hacer', done: 'Hechas', could_not: 'No se pudo' },
  status: {
    open: 'Por hacer',
    overdue: 'Atrasada',
    done: 'Hecha',
    could_not: 'No se pudo',
  },
  repeats: {
    none: 'Una vez',
    weekly: 'Cada semana',
    biweekly: 'Cada 2 semanas',
    monthly: 'Cada mes',
  },
  empty: {
    open: 'No hay tareas por hacer',
    done: 'Aún no hay tareas hechas',
    could_not: 'Ninguna tarea quedó sin hacer',
  },
  emptyHint:
    'Los recordatorios que usted dicta se vuelven tareas, y las respuestas de los dueños llegan aquí.',
  task: 'Tarea',
  add: 'Nueva tarea',
  edit: 'Editar tarea',
  taskHelp:
    'Esta es una tarea, con la respuesta del dueño si ya la dio. Puede editarla, dejar de repetirla o eliminarla.',
  formHelp:
    'Indique qué hay que hacer, en qué finca, para cuándo y si se repite. Luego toque Guardar.',
  title: 'Título',
  dueDate: 'Fecha límite',
  repeat: 'Repetir',
  reason: 'Motivo',
  saved: 'Tarea guardada',
  fromVisit: 'Visita de origen',
  noAccount: 'Este cliente no tiene cuenta, así que usted marca sus tareas.',
  undoAnswer: 'Deshacer respuesta',
  stopRepeating: 'Dejar de repetir',
  stopped: 'Ya no se repetirá',
  delete: 'Eliminar tarea',
  deleteTitle: '¿Eliminar esta tarea?',
  deleteText: 'También desaparece del teléfono del dueño. No se puede deshacer.',
  deleteSeriesText:
    'También desaparece del teléfono del dueño y ya no se repetirá. No se puede deshacer.',
};
