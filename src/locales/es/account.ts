import type { account as en } from '../en/account';

export const account: typeof en = {
  heading: 'Cuenta',
  changePassword: 'Cambiar contraseña',
  changePasswordHelp: 'Escriba su contraseña actual y una nueva, y toque Cambiar contraseña.',
  changePasswordText: 'Sus otros teléfonos le pedirán entrar de nuevo.',
  currentPassword: 'Contraseña actual',
  passwordChanged: 'Contraseña cambiada',
  download: 'Descargar mis datos',
  delete: 'Eliminar mi cuenta',
  deleteHelp:
    'Para eliminar su cuenta para siempre, escriba su contraseña y toque Eliminar mi cuenta. Para conservarla, toque Atrás.',
  deleteWarning: 'Esto no se puede deshacer.',
  deleteText: {
    adviser:
      'Se borran su nombre, teléfono, correo y dictados, sus clientes sin cuenta y todo lo que hay en este teléfono, enviado o no. Los dueños conservan el historial de sus fincas.',
    owner:
      'Se borran su nombre, teléfono y correo, y todo lo que hay en este teléfono, enviado o no. Su asesor conserva el historial de la finca.',
  },
  deleted: 'Su cuenta fue eliminada',
  signOutQuestion: '¿Cerrar sesión?',
  signOutText: 'Ya se envió todo. Para volver a entrar necesitará señal y su contraseña.',
  signOutUnsent:
    'Parte de su trabajo aún no se ha enviado. Queda en este teléfono para {{email}} y se envía cuando vuelva a entrar aquí.',
  signOutVerb: 'Sí, cerrar sesión',
};
