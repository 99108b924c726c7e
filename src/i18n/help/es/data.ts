import type { Topic } from '../topic';

export const data: Topic = {
  title: 'Tus datos y copias',
  sections: [
    {
      heading: 'Dónde están',
      text: 'En este dispositivo y en ningún otro sitio. No hay cuenta y la app no envía nada. Perder el móvil, borrar la app o limpiar el navegador se lleva tu temporada, salvo que tengas una copia.',
    },
    {
      heading: 'Haz copia tras cada carrera',
      text: 'En Preferencias, toca Hacer copia. Un archivo contiene tus reglajes, notas, circuitos, karts, tandas, piezas, reglamento y preferencias. Envíatelo por correo o súbelo a la nube.',
    },
    {
      heading: 'Restaurar o cambiar de móvil',
      text: 'Toca «Restaurar una copia» y elige el archivo. Antes de que pase nada ves qué se añadirá, cambiará y eliminará, y a quién le cambia el chiclé. «Combinar» conserva el trabajo de ambos teléfonos, también lo eliminado, y repetirlo no hace daño. «Sustituir» deja este dispositivo idéntico a la copia.',
    },
    {
      heading: '¿Has cambiado de idea?',
      text: 'Toca «Deshacer» en el mensaje, o abre «Acciones recientes» en Preferencias para deshacer algo anterior. La vuelta atrás de la última restauración sigue en Preferencias aunque cierres la app.',
    },
    {
      heading: 'En un navegador',
      text: 'Tus datos pertenecen a la dirección donde abriste la app, en ese navegador. Una ventana privada los olvida al cerrarse. Instalar la app en la pantalla de inicio hace mucho menos probable que se borren.',
    },
  ],
};
