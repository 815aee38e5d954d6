import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Ajustes',
  help: 'Aquí puede cambiar su nombre, su teléfono y el idioma, apagar esta voz y ver si su trabajo ya se envió. Cerrar sesión está al final.',
  profile: 'Nombre y teléfono',
  profileHelp: 'Cambie su nombre o su número de teléfono y toque Guardar.',
  noPhone: 'Sin teléfono',
  addPhone: 'Agregar mi número',
  askForPhone: {
    adviser: 'Agregue su teléfono para que los dueños puedan llamarle o escribirle con un toque.',
    owner: 'Agregue su teléfono para que su asesor pueda llamarle.',
  },
  language: 'Idioma',
  phoneLanguage: 'El del teléfono',
  version: 'Versión {{version}}',
};
