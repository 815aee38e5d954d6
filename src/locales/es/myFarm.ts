import type { myFarm as en } from '../en/myFarm';

export const myFarm: typeof en = {
  help: 'Esta es su finca y su asesor. Toque Llamar o Mensaje para hablar con su asesor. Más abajo están las visitas, las fotos y los ajustes.',
  farm: 'Finca',
  choose: 'Elija una finca',
  settings: 'Ajustes',
  join: 'Vincular finca',
  joinAnother: 'Otra finca, con el código de su asesor',
  joinHelp:
    'Pídale el código a su asesor. Escríbalo aquí con el nombre de su finca y toque Vincular.',
  joinText: 'Pídale el código a su asesor. Tiene 6 letras y números.',
  code: 'Código del asesor',
  nameMissing: 'Escriba el nombre de su finca',
  joined: 'Se vinculó {{farm}}',
  joinVerb: 'Vincular',
};
