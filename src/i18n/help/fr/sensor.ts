import type { Topic } from '../topic';

export const sensor: Topic = {
  title: 'Capteur d’air',
  sections: [
    {
      heading: 'Le choisir',
      text: 'Choisissez votre capteur une fois, dans le Garage ou sous Autres moyens dans Aujourd’hui. L’app n’écoute que lui, et seulement au premier plan. Un navigateur peut demander de toucher Connecter à chaque visite.',
    },
    {
      heading: 'Toujours à l’ombre',
      text: 'Un capteur chaud donne un gicleur pauvre. Après une hausse brutale, les réponses gardent la température d’avant, jusqu’à ce qu’il refroidisse ou que vous confirmiez. L’app ne voit pas s’il chauffe lentement ou s’il était déjà chaud au départ.',
    },
    {
      heading: 'Le lieu',
      text: 'Un capteur qui mesure la pression se passe d’altitude. Un nouveau jour, ou si la pression ne correspond pas au circuit, l’app demande où vous êtes. Les réponses n’attendent pas, mais les roulages restent sans circuit d’ici là. Sans lieu, une chute brutale de pression ne compte qu’une fois confirmée.',
    },
    {
      heading: 'Saisir à sa place',
      text: 'Une température saisie remplace le capteur pendant 3 heures, ou jusqu’à ce que vous touchiez Utiliser le capteur. Une humidité ou une pression saisie ne remplace que cette valeur. Ce qui manque au capteur est repris d’avant ou estimé, et signalé.',
    },
  ],
};

export const meterLog: Topic = {
  title: 'Journal Kestrel',
  sections: [
    {
      heading: 'Un jour à la fois',
      text: 'Choisissez le jour et le circuit. Un relevé est gardé toutes les dix minutes, et réimporter le jour n’ajoute rien. L’horloge de l’appareil doit être à l’heure du téléphone.',
    },
    {
      heading: 'Roulages et air du jour',
      text: 'Un roulage sans air prend le relevé le plus proche à 30 minutes près, et l’aperçu nomme les réponses qui changent. Un dernier relevé de moins de 3 heures est proposé comme air du jour.',
    },
  ],
};
