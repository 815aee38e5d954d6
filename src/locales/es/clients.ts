import type { clients as en } from '../en/clients';

export const clients: typeof en = {
  help: 'Estos son sus clientes y sus fincas. Busque por finca, dueño o cultivo, y toque una finca para abrirla. El botón redondo agrega la finca de un cliente sin cuenta.',
  search: 'Buscar finca, dueño o cultivo',
  choose: 'Elija una finca',
  none: 'Aún no tiene clientes',
  noneHint:
    'Los dueños se unen con su código. Si un cliente no tiene teléfono inteligente, agregue usted la finca.',
  noMatch: 'No se encontró nada',
  noMatchHint: 'Revise lo escrito, o escriba menos letras.',
  addFarm: 'Agregar finca',
  addFarmHelp:
    'Agregue la finca de un cliente sin cuenta. Solo hace falta el nombre de la finca. Luego toque Guardar.',
  addFarmHint:
    'Esto es para un cliente sin cuenta. Un dueño que usa la aplicación se une con su código.',
  myCode: 'Mi código',
  myCodeDetail: 'Con él se unen los dueños',
  myCodeHelp:
    'Dele este código al dueño de una finca, que lo escribe en la aplicación para unirse. Regenerar crea un código nuevo y el anterior deja de servir.',
  myCodeHint:
    'El dueño crea una cuenta y escribe este código y el nombre de su finca. Así aparece en Clientes.',
  shareCode: 'Compartir código',
  invitation:
    '{{name}} le invita a {{app}}. Cree una cuenta de dueño y únase con este código: {{code}}',
  regenerate: 'Regenerar',
  regenerateTitle: '¿Crear un código nuevo?',
  regenerateText: '{{code}} dejará de servir. Las fincas que ya se unieron siguen con usted.',
  moreHelp:
    'Desde aquí llega a su código para dueños, al informe semanal, a los planes y a los ajustes.',
  work: 'Su trabajo',
  account: 'Su cuenta',
  reportDetail: 'PDF o Word, listo para compartir',
  settingsDetail: 'Perfil, idioma y sincronización',
};
