import type { auth as en } from '../en/auth';

export const auth: typeof en = {
  tagline: 'Visitas a la finca: qué hacer, cuándo y qué comprar.',
  signIn: 'Entrar',
  signOut: 'Cerrar sesión',
  signInHelp: 'Escriba su correo y su contraseña, y toque Entrar. Si es nuevo, toque Crear cuenta.',
  signInAgain: 'Entrar de nuevo',
  signInAgainText:
    'Su sesión de {{email}} terminó. Su trabajo está a salvo en este teléfono y se envía cuando entre.',
  signInAgainHelp: 'Escriba su contraseña y toque Entrar, para volver a enviar y recibir.',
  signUp: 'Crear cuenta',
  signUpHelp: 'Complete sus datos, elija asesor o dueño de finca y toque Crear cuenta.',
  trial: 'Los primeros 7 días son gratis.',
  role: 'Rol',
  adviser: 'Asesor',
  owner: 'Dueño de finca',
  name: 'Nombre',
  email: 'Correo',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  passwordHint: 'Al menos 8 caracteres',
  phone: 'Teléfono',
  phoneHint: 'Opcional. Permite que le llamen con un toque.',
  forgot: 'Olvidé mi contraseña',
  reset: 'Cambiar contraseña',
  resetCode: 'Código de recuperación',
  resetText: 'Pida un código de recuperación a quien administra este servicio y escríbalo aquí.',
};
