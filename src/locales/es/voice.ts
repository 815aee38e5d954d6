import type { voice as en } from '../en/voice';

export const voice: typeof en = {
  explain: 'Explicar esta pantalla',
  stop: 'Dejar de leer',
};
