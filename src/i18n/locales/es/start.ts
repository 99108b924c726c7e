export const start = {
  otherTab: 'Carb Tuner está abierto en otra pestaña',
  otherTabText: 'Solo una pestaña puede usar tus datos a la vez. Cierra la otra y esta tomará el relevo.',
  noStorage: 'El almacenamiento no está disponible',
  noStorageText:
    'No ha cambiado nada. Comprueba que hay espacio libre. En un navegador, sal del modo privado, permite los datos del sitio y usa una dirección https o de este ordenador.',
  full: 'Este dispositivo no tiene espacio',
  fullText: 'No se ha cambiado nada. Libera algo de espacio y vuelve a intentarlo.',
  missing: 'Recarga para continuar',
  missingText:
    'No se ha podido cargar una parte de la app, seguramente porque una versión nueva la ha sustituido. Recarga cuando tengas conexión. Todo lo que guardaste está a salvo.',
  reload: 'Recargar',
  retry: 'Reintentar',
};
