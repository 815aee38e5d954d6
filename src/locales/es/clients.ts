import type { clients as en } from '../en/clients';

export const clients: typeof en = {
  help: 'Estos son sus clientes y sus fincas. Busque por finca, dueño o cultivo, y toque una finca para abrirla. El botón redondo agrega la finca de un cliente sin cuenta.',
  search: 'Buscar finca, dueño o cultivo',
  choose: 'Elija una finca',
  none: 'Aún no tiene clientes',
  noneHint:
    'Dé su código a los dueños para que vinculen sus fincas. Si un cliente no tiene teléfono inteligente, agregue usted la finca.',
  noMatch: 'No se encontró nada',
  noMatchHint: 'Revise lo escrito, o escriba menos letras.',
  addFarm: 'Agregar finca',
  addFarmHelp:
    'Agregue la finca de un cliente sin cuenta. Solo hace falta el nombre de la finca. Luego toque Guardar.',
  addFarmHint:
    'Esto es para un cliente sin cuenta. Un dueño que usa la aplicación vincula su finca con el código que usted le da.',
  namesake: 'Ya tiene una finca con este nombre: {{farm}}.',
  myCode: 'Mi código',
  myCodeDetail: 'Para vincular fincas',
  myCodeHelp:
    'Dele este código al dueño de una finca, que lo escribe en la aplicación para vincularla. Cambiar código crea uno nuevo y el anterior deja de servir.',
  myCodeHint:
    'El dueño crea una cuenta y escribe este código y el nombre de su finca. Así aparece en Clientes.',
  shareCode: 'Compartir código',
  invitation:
    '{{name}} le invita a {{app}}. Cree una cuenta de dueño y vincule su finca con este código: {{code}}',
  regenerate: 'Cambiar código',
  regenerateTitle: '¿Crear un código nuevo?',
  regenerateText: '{{code}} dejará de servir. Las fincas ya vinculadas siguen con usted.',
  moreHelp:
    'Desde aquí llega a su código para dueños, al informe semanal, a los planes y a los ajustes.',
  work: 'Su trabajo',
  account: 'Su cuenta',
  reportDetail: 'PDF o Word, listo para compartir',
  settingsDetail: 'Perfil, idioma y sincronización',
};
