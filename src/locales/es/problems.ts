import type { ProblemCode } from '@/core/problems';

export const problems: Record<ProblemCode, string> = {
  required: '{{field}}: falta este dato',
  invalid: '{{field}}: el dato no es válido',
  tooLong: '{{field}}: use {{limit}} caracteres como máximo',
  tooShort: '{{field}}: use al menos {{limit}} caracteres',
  tooMany: '{{field}}: caben {{limit}} elementos como máximo',
  tooLarge: '{{field}}: debe ser {{limit}} o menos',
  negative: '{{field}}: no puede ser menor que 0',
  notPositive: '{{field}}: debe ser mayor que 0',
  tooPrecise: '{{field}}: use {{limit}} decimales como máximo',
  notNumber: '{{field}}: escriba un número, como 2,5',
  ambiguousNumber:
    '{{field}}: puede leerse de dos formas. Escríbalo sin separador de miles, como 1500 o 1,5',
  notDay: '{{field}}: debe ser una fecha real entre 2000 y 2199',
  notEmail: '{{field}}: escríbalo completo, como nombre@ejemplo.com',
  notPhone:
    '{{field}}: no se puede llamar a ese número. Revíselo, o empiece con + y el código del país',
  tooBig: '{{field}}: pesa demasiado. El máximo es {{limit}} MB',
  tooManyPixels: 'La foto es demasiado grande: {{limit}} megapíxeles como máximo',
  notImage: 'El archivo no es una foto JPEG, PNG o WebP',
  wrongPassword: 'Contraseña incorrecta',
  serverRestored:
    'El servidor se restauró desde una copia. Envíe lo que le falta y sincronice de nuevo',
  wrongCredentials: 'Correo o contraseña incorrectos',
  emailTaken: 'Este correo ya tiene una cuenta',
  signInNeeded: 'Entre de nuevo, por favor',
  codeNotFound: 'Código no encontrado',
  alreadyLinked: 'Esta finca ya está vinculada',
  codeUsed: 'Este código ya se usó',
  notAllowed: 'Esta cuenta no puede hacer eso',
  notFound: 'Ese registro no está en el servidor',
  tooManyTries: 'Demasiados intentos. Espere unos minutos',
  serverFault: 'El servidor tuvo un problema. Reintente',
};
