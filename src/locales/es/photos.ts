import type { photos as en } from '../en/photos';

export const photos: typeof en = {
  title: 'Fotos',
  help: 'Estas son las fotos de esta finca, las más recientes primero. Toque una para verla más grande. Con Agregar foto toma una nueva. El dueño y el asesor pueden verlas.',
  none: 'Aún no hay fotos',
  noneHint: 'Una foto de una plaga o de una planta enferma dice más que una llamada.',
  photo: 'Foto',
  photoHelp:
    'Esta es una foto, con sus etiquetas, su nota y el día en que se agregó. Si la agregó usted, puede eliminarla.',
  add: 'Agregar foto',
  addHelp:
    'Tome una foto o elija una de la galería. Luego marque qué muestra, escriba una nota si quiere y toque Guardar. Si no hay señal, se envía después.',
  choose: 'Tome o elija una foto',
  chooseHint: 'También funciona sin señal.',
  camera: 'Cámara',
  gallery: 'Galería',
  replace: 'Usar otra foto',
  cameraDenied:
    'Esta aplicación no tiene permiso para usar la cámara. Puede elegir una foto de la galería.',
  openSettings: 'Permitir la cámara',
  unreadable: 'No se pudo usar esa foto. Pruebe con otra, o libere espacio en el teléfono.',
  tags: '¿Qué muestra?',
  tag: {
    pest: 'Plaga',
    irrigation: 'Riego',
    soil: 'Suelo',
    disease: 'Enfermedad',
    livestock: 'Ganado',
    other: 'Otro',
  },
  note: 'Nota (opcional)',
  queued: 'Por enviar',
  queuedHint: 'Guardada en este teléfono. Se envía cuando haya señal.',
  failed: 'No se envió',
  failedHint: 'Sigue guardada en este teléfono.',
  retry: 'Reintentar',
  needsSignal: 'Esta foto se verá cuando haya señal.',
  delete: 'Eliminar foto',
  deleteTitle: '¿Eliminar esta foto?',
  deleteText: 'Ya nadie podrá verla. Esto no se puede deshacer.',
};
