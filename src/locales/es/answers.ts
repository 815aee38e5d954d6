import type { answers as en } from '../en/answers';

export const answers: typeof en = {
  help: 'Estas son sus tareas de este mes. Toque Hecho cuando termine una, o No pude si no fue posible. Para hablar con su asesor, toque Llamar o Mensaje.',
  stillToDo: 'Falta por hacer',
  due: 'Para: {{day, midLine}}',
  wasDue: 'Era para: {{day, midLine}}',
  done: 'Hecho',
  couldNot: 'No pude',
  setAgain: 'Ponerla para otro día',
  send: 'Enviar',
  sendHint: 'También puede enviárselo a {{name}} por mensaje de texto.',
  couldNotMessage: 'No pude hacer esta tarea: {{task}} ({{day}}).',
  reasonGiven: 'Motivo: {{reason}}',
  reasonTitle: '¿Qué pasó?',
  reason: 'Motivo (opcional)',
  usualReasons: 'Motivos comunes',
  weather: 'Mal clima',
  supplies: 'Sin insumos',
  workers: 'Sin personal',
  time: 'Sin tiempo',
  empty: 'No hay tareas este mes',
  emptyHint: 'Cuando su asesor ponga una tarea, aparecerá aquí.',
};
