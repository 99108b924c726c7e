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
      text: 'Toca Restaurar una copia y elige el archivo. Verás su contenido antes de que cambie nada. Combinar añade lo que falta, útil en un equipo con varios móviles, y repetirlo no hace daño. Sustituir deja este dispositivo igual que la copia.',
    },
    {
      heading: '¿Has cambiado de idea?',
      text: 'Cada borrado ofrece Deshacer hasta que lo sustituye otro mensaje. También una restauración, y Preferencias conserva los datos anteriores a la última, aunque cierres la app.',
    },
    {
      heading: 'En un navegador',
      text: 'Tus datos pertenecen a la dirección donde abriste la app, en ese navegador. Una ventana privada los olvida al cerrarse. Instalar la app en la pantalla de inicio hace mucho menos probable que se borren.',
    },
  ],
};
