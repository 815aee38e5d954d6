import type { shell as en } from '../en/shell';

export const shell: typeof en = {
  offline: 'Sin conexión. Su trabajo se guarda en este teléfono.',
  offlineShort: 'Sin conexión',
  signInNeeded: 'Entre de nuevo para enviar su trabajo',
  firstSync: 'Descargando sus fincas',
  firstSyncCount_one: '{{count}} registro hasta ahora',
  firstSyncCount_other: '{{count}} registros hasta ahora',
  firstSyncOffline:
    'Este teléfono necesita señal una vez para descargarlas. Continuará automáticamente.',
  openFailed: 'No se pudo abrir su bitácora',
  openFailedHint:
    'No se ha perdido nada. Si está abierta en otra pestaña, ciérrela. Si el teléfono está lleno, libere espacio. Si no, actualice la aplicación.',
  goBack: 'Volver',
  crashed: 'Algo salió mal',
  crashedHint: 'Su trabajo guardado está a salvo.',
};
