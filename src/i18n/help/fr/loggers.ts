import type { Topic } from '../topic';

export const loggerFiles: Topic = {
  title: 'Fichiers d’acquisition',
  sections: [
    {
      heading: 'Quels fichiers',
      text: 'Exportez chaque roulage en CSV depuis AiM Race Studio ou l’appli Alfano, et choisissez-les tous à la fois. Gardez le nom d’un fichier Alfano\u00a0: la date et le pilote ne sont que là. Le roulage reçoit tours, meilleur tour, vitesse de pointe, régime maximal, températures d’échappement et d’eau et durée. Les échantillons et les positions ne sont pas gardés.',
    },
    {
      heading: 'Kart et roulage',
      text: 'Un fichier va au kart que nomme son véhicule ou son pilote, et au roulage noté à moins de 30 minutes de la sortie. À défaut, il en crée un, avec ce qui était monté. Ce qui n’est pas clair est demandé une fois et retenu sur cet appareil.',
    },
    {
      heading: 'Une mauvaise réponse',
      text: 'Touchez le crayon d’un fichier pour changer son kart, son roulage, ses unités ou ses sondes. S’il est déjà importé, choisissez-le à nouveau\u00a0: ses mesures sont déplacées ou corrigées, sans doublon.',
    },
  ],
};
