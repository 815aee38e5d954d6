import type { report as en } from '../en/report';

export const report: typeof en = {
  title: 'Informe semanal',
  help: 'Elija una semana con las flechas, luego PDF o Word, y toque Exportar. El informe lista las visitas de la semana, con el diagnóstico, las recomendaciones, las compras y las tareas de cada visita realizada. No necesita señal.',
  kind: 'Formato',
  kinds: { pdf: 'PDF', docx: 'Word (DOCX)' },
  holds: 'Cada visita realizada aparece con su diagnóstico, recomendaciones, compras y tareas.',
  visits: 'En este informe',
  share: 'Exportar',
  empty: 'No hay visitas en esa semana',
  emptyHint: 'Use las flechas para elegir otra.',
  failed: 'No se pudo crear el informe. Reintente, o elija el otro formato.',
  adviser: 'Asesor: {{name}}',
  farm: 'Finca',
  client: 'Cliente',
  status: 'Estado',
  product: 'Producto',
  amount: 'Cantidad',
  toBuy: 'Por comprar',
};
