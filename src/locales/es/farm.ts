import type { farm as en } from '../en/farm';

export const farm: typeof en = {
  farm: 'Finca',
  help: 'Esta es la finca de un cliente: cómo contactarlo, los datos de la finca, sus visitas y fotos, y sus lotes y bodegas.',
  edit: 'Editar finca',
  editHelp:
    'Cambie el nombre, el cultivo o las hectáreas. Si está en la finca, toque Estoy en la finca para ponerla en el mapa. Luego toque Guardar.',
  delete: 'Eliminar finca',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteText: 'Sus visitas, tareas y fotos se eliminan con ella. No se puede deshacer.',
  name: 'Nombre de la finca',
  crop: 'Cultivo o ganado',
  hectares: 'Hectáreas',
  ha: '{{amount}} ha',
  contactName: 'Nombre del contacto',
  contactPhone: 'Teléfono del contacto',
  location: 'Ubicación',
  map: 'Mapa: {{farms}}',
  north: '{{degrees}}°\u00a0N',
  south: '{{degrees}}°\u00a0S',
  east: '{{degrees}}°\u00a0E',
  west: '{{degrees}}°\u00a0O',
  atTheFarm: 'Estoy en la finca',
  clearLocation: 'Quitar ubicación',
  noPosition: {
    denied:
      'La aplicación no tiene permiso para usar su ubicación. Puede darlo en los ajustes del teléfono.',
    unavailable: 'El teléfono no pudo ubicarse. Active la ubicación y reintente al aire libre.',
  },
  savedWithout: 'La finca se guardará sin ubicación y no aparecerá en el mapa.',
  nextVisit: 'Próxima: {{day, midLine}}',
  history: 'Historial',
  visits: 'Visitas',
  photos: 'Fotos',
};
