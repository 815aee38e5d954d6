import type { plans as en } from '../en/plans';

export const plans: typeof en = {
  title: 'Planes',
  help: 'Los primeros siete días son gratis. Para seguir haciendo cambios después, elija un plan y toque Suscribirse. Toque Restaurar si ya tiene uno, o Tengo un código si le dieron un código de regalo.',
  kinds: { trial: 'Prueba gratis', premium: 'Premium', readOnly: 'Solo lectura' },
  meaning: {
    trial: 'Después podrá leer todo y llamar, pero los cambios necesitan un plan.',
    premium: 'Un plan nuevo o un código se suma a este tiempo.',
    readOnly:
      'Aún puede leer todo y llamar. Para hacer cambios, agregar fotos o exportar, elija un plan.',
  },
  premiumUntil: 'Activo hasta el {{date}}',
  daysLeft_one: 'Queda {{count}} día',
  daysLeft_other: 'Quedan {{count}} días',
  trialEnded: 'Su prueba gratis terminó',
  planEnded: 'Su plan terminó',
  choose: 'Elija un plan',
  names: { monthly: 'Mensual', halfYear: '6 meses', yearly: 'Anual' },
  oneMonth: 'Mes a mes',
  perMonth: '{{price}} al mes',
  saving: 'Ahorre {{percent}}%',
  subscribe: 'Suscribirse · {{price}}',
  noPayment: 'En esta versión no se cobra nada.',
  restore: 'Restaurar',
  nothingToRestore: 'Esta cuenta no tiene un plan que restaurar',
  granted: 'Premium está activo',
  haveCode: 'Tengo un código',
  code: 'Código de regalo',
  redeem: 'Canjear',
};
