export const start = {
  otherTab: 'Carb Tuner está abierto en otra pestaña',
  otherTabText: 'Solo una pestaña puede usar tus datos a la vez. Cierra la otra y esta tomará el relevo.',
  noStorage: 'El almacenamiento no está disponible',
  noStorageText:
    'No ha cambiado nada. Comprueba que hay espacio libre. En un navegador, sal del modo privado, permite los datos del sitio y usa una dirección https o de este ordenador.',
  retry: 'Reintentar',
};
