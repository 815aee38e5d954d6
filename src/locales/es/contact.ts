import type { contact as en } from '../en/contact';

export const contact: typeof en = {
  yourAdviser: 'Su asesor',
  adviserFor: 'Asesor de {{farms}}',
  client: 'Cliente',
  call: 'Llamar',
  callName: 'Llamar a {{name}}',
  message: 'Mensaje',
  messageName: 'Mensaje a {{name}}',
  noNumber: 'Aún no tiene número de teléfono.',
  adviserAsked: 'Su asesor aún no ha dado su número. Ya se lo pedimos.',
  addNumber: 'Agregar un número',
  gone: 'Esta cuenta se cerró. Los registros de la finca siguen aquí.',
  notHereYet: 'El nombre y el número llegarán cuando haya señal.',
  didNotOpen: '¿No se abrió nada?',
  useAnotherPhone: 'Puede comunicarse con {{name}} desde cualquier teléfono en este número.',
  copyNumber: 'Copiar el número',
  copyMessage: 'Copiar el mensaje',
  copied: 'Copiado',
  copyFailed: 'No se pudo copiar.',
  askWhom: '¿A quién quiere preguntar?',
  greeting: 'Hola, {{adviser}}. Soy {{owner}}, de {{farms}}.',
};
