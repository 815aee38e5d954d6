import type { tabs as en } from '../en/tabs';

export const tabs: typeof en = {
  route: 'Ruta',
  clients: 'Clientes',
  tasks: 'Tareas',
  more: 'Más',
  month: 'Este mes',
  toBuy: 'Comprar',
  myFarm: 'Mi finca',
};
