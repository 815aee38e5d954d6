import type { dictate as en } from '../en/dictate';

export const dictate: typeof en = {
  title: 'Dictar',
  help: 'Toque Grabar y describa la visita. Diga diagnóstico, recomiendo, comprar o recordar antes de cada parte. Toque Detener cuando termine.',
  choose: {
    help: 'Toque una de las visitas de hoy, o cualquier finca, para empezar a grabar.',
    hint: 'Toque una visita o una finca y empiece a hablar.',
    today: 'Visitas de hoy',
    farms: 'Todas las fincas',
    planned: 'Programada',
    addMore: 'Agregar a lo que dictó',
  },
  record: 'Grabar',
  resume: 'Seguir grabando',
  stop: 'Detener',
  type: 'Escribir',
  review: 'Revisar',
  status: {
    waiting: 'Preparando…',
    listening: 'Escuchando',
    stopping: 'Guardando…',
    onDevice: 'En este teléfono',
    service: 'Servicio de voz en línea',
  },
  cues: {
    title: 'Diga una palabra clave antes de cada parte',
    diagnosis: { word: 'Diagnóstico', example: 'roya en el lote bajo' },
    recommendations: { word: 'Recomiendo', example: 'podar los árboles de sombra' },
    purchases: { word: 'Comprar', example: '2 litros de fungicida' },
    reminders: { word: 'Recordar', example: 'en 15 días volver a fumigar' },
  },
  day: {
    label: 'Día de la visita',
    hint: 'Los recordatorios se cuentan desde este día.',
    cancelled: 'Esta visita se canceló. Si la confirma, queda registrada como hecha.',
    rescheduled: 'Esta visita se reprogramó. Si la confirma, queda registrada como hecha este día.',
    early:
      'Programada para: {{day, midLine}}. Pasa a ser la visita de hoy, y los recordatorios se cuentan desde hoy.',
  },
  kept: 'Sus palabras están guardadas en este teléfono. Siga grabando o revíselas como están.',
  trouble: {
    denied:
      'El micrófono está desactivado para esta aplicación, y el dictado lo necesita para convertir su voz en texto. Permítalo en los ajustes o escriba la visita.',
    absent: 'Aquí no hay reconocimiento de voz. Escriba la visita y se ordenará de la misma forma.',
    language:
      'El reconocimiento de voz no está disponible ahora en este idioma. Lo dicho está guardado. Escriba el resto o intente de nuevo con señal.',
    noSignal:
      'En este dispositivo el reconocimiento de voz necesita señal. Lo dicho está guardado. Escriba el resto o siga cuando tenga señal.',
    interrupted: 'La grabación se interrumpió. Lo dicho está guardado.',
    silence: 'La grabación se pausó tras cinco minutos de silencio. Lo dicho está guardado.',
    full: 'Esta visita llegó a su límite, cerca de una hora de dictado. Todo lo anterior está guardado.',
  },
  openSettings: 'Abrir ajustes del teléfono',
  discard: {
    label: 'Descartar estas palabras',
    title: '¿Descartar estas palabras?',
    text: 'No se han agregado a la visita y no se podrán recuperar.',
  },
  stranded: {
    farm: 'Una finca que se eliminó',
    text: 'La finca o la visita de estas palabras ya no está. Cópielas si las necesita.',
  },
  typed: {
    label: 'Notas de la visita',
    hint: 'Empiece cada parte con diagnóstico, recomiendo, comprar o recordar.',
    example: 'Diagnóstico roya, comprar 2 litros de fungicida, recordar en 15 días fumigar',
    save: 'Guardar y ordenar',
  },
  offline: {
    ready: 'El dictado está listo para funcionar sin señal.',
    missing: 'El dictado aún no funciona sin señal. Prepárelo mientras tenga conexión.',
    unknown: 'No se ha comprobado si el dictado funciona sin señal.',
    unsupported: 'En este dispositivo el dictado puede necesitar señal. Siempre puede escribir.',
    underWay:
      'El teléfono está descargando el idioma. Siga conectado hasta que diga que está listo.',
    failedDownload: 'No se pudo descargar el idioma. Intente de nuevo con una buena conexión.',
    failedTrial:
      'El dictado aún no funciona sin señal. Permita el micrófono, active Dictado en Configuración › General › Teclado, quédese un rato con wifi e intente de nuevo.',
    prepare: 'Preparar dictado sin conexión',
  },
  waiting: {
    title: 'Por terminar',
    interrupted: 'Dictado sin terminar',
    sorting: 'Guardada, falta ordenarla',
    review: 'Lista para revisar',
    correcting: 'Corrección sin confirmar',
    showAll: 'Ver las {{total}}',
  },
};
