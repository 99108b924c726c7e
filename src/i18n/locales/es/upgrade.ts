export const upgrade = {
  busy: 'Actualizando tus datos',
  busyText: 'Solo ocurre una vez. Si se interrumpe, no se pierde nada.',
  moved: 'Esta versión de la app da otras respuestas para:',
  seen: 'Vale',
};
