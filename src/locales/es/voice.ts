import type { voice as en } from '../en/voice';

export const voice: typeof en = {
  assistant: 'Asistente de voz',
  hint: 'Un botón de altavoz explica cada pantalla',
  explain: 'Explicar esta pantalla',
  stop: 'Dejar de leer',
};
