export const install = {
  title: 'Añadir a la pantalla de inicio',
  whyFirst:
    'Hazlo antes de introducir nada. En el navegador, tus datos pueden borrarse tras siete días sin una visita. En la pantalla de inicio se conservan.',
  whyMove:
    'En el navegador, tus datos pueden borrarse tras siete días sin una visita. En la pantalla de inicio se conservan, pero allí la app empieza vacía, así que llévate una copia.',
  step: {
    backUp: 'Haz una copia y elige «Guardar en Archivos».',
    add: 'En el menú del navegador, toca «Compartir» y luego «Añadir a pantalla de inicio».',
    open: 'A partir de ahora, abre Carb Tuner desde su icono.',
    restore: 'Abre Carb Tuner desde su icono y restaura ese archivo.',
  },
  already: '¿Ya la añadiste? Usa el icono: lo que introdujiste allí no aparece aquí.',
  later: 'Ahora no',
  bringTitle: 'Trae tus datos',
  bringText:
    'En la pantalla de inicio, Carb Tuner empieza vacía. Lo que introdujiste en el navegador sigue allí: haz allí una copia y restáurala aquí.',
  fresh: 'No tengo nada que traer',
};
