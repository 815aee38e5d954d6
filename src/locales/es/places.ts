import type { places as en } from '../en/places';

export const places: typeof en = {
  field: 'Lote o bodega',
  wholeFarm: 'Toda la finca',
  name: 'Nombre',
  notes: 'Notas',
  plot: {
    one: 'Lote',
    many: 'Lotes',
    add: 'Agregar lote',
    edit: 'Editar lote',
    delete: 'Eliminar lote',
  },
  storehouse: {
    one: 'Bodega',
    many: 'Bodegas',
    add: 'Agregar bodega',
    edit: 'Editar bodega',
    delete: 'Eliminar bodega',
  },
  help: 'Este es un lote o una bodega, con las visitas, tareas y fotos que le corresponden. Los botones de arriba sirven para editar o eliminar.',
  formHelp: 'Escriba un nombre. Lo demás es opcional. Luego toque Guardar.',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteText: 'Sus visitas, tareas y fotos se quedan en la finca.',
  empty: {
    visits: 'Aún no hay visitas aquí',
    tasks: 'Aún no hay tareas aquí',
  },
  emptyHint: 'Elija {{name}} en una visita o una tarea y aparecerá aquí.',
};
