import type { plans as en } from '../en/plans';

export const plans: typeof en = {
  title: 'Planes',
  help: 'Los primeros siete días son gratis. Para seguir haciendo cambios después, toque un plan. Toque Restaurar si ya tiene uno, o Tengo un código si le dieron un código de regalo.',
  trial: 'Prueba gratis',
  daysLeft_one: 'Queda {{count}} día',
  daysLeft_other: 'Quedan {{count}} días',
  trialText: 'Después podrá leer todo y llamar, pero los cambios necesitan un plan.',
  premium: 'Premium',
  until: 'Hasta el {{date}}',
  premiumText: 'Un plan nuevo o un código se suma a este tiempo.',
  readOnly: 'Solo lectura',
  trialEnded: 'Su prueba gratis terminó',
  planEnded: 'Su plan terminó',
  readOnlyText:
    'Aún puede leer todo y llamar. Para hacer cambios, agregar fotos o exportar, elija un plan.',
  choose: 'Elija un plan',
  names: { monthly: 'Mensual', halfYear: '6 meses', yearly: 'Anual' },
  noPayment: 'En esta versión no se cobra nada.',
  restore: 'Restaurar',
  nothingToRestore: 'Esta cuenta no tiene un plan que restaurar',
  granted: 'Premium hasta el {{date}}',
  haveCode: 'Tengo un código',
  redeemHelp: 'Escriba el código de regalo que le dieron y toque Canjear.',
  code: 'Código de regalo',
  redeem: 'Canjear',
};
