import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Table des gicleurs',
  sections: [
    {
      heading: 'La lire',
      text: 'Cherchez la température à gauche et la pression ou l’altitude en haut. La case donne le gicleur principal, parmi les vôtres, et le cran. Elle suppose l’humidité et le carburant indiqués.',
    },
    {
      heading: 'Pression ou altitude',
      text: 'Prenez la pression sur un circuit, et l’altitude pour préparer un déplacement. Les pressions sont du même type que votre relevé : locales ou au niveau de la mer.',
    },
    {
      heading: 'La fiche de stand',
      text: 'Partagez-la pour imprimer une page à coller dans la caisse à outils. Entre deux cases, prenez le plus gros gicleur.',
    },
  ],
};

export const parts: Topic = {
  title: 'Pièces et règles',
  sections: [
    {
      heading: 'Ce que vous avez',
      text: 'Désactivez ce qui n’est pas dans votre boîte. Les listes, les conseils et les tables n’utilisent alors que le reste.',
    },
    {
      heading: 'Rotax Max Challenge',
      text: 'Aiguille, puits, gicleur de ralenti et flotteurs sont imposés. Gicleur principal, cran et vis d’air sont libres. Les listes ne sont pas vérifiées et varient selon l’année et le pays : consultez votre règlement et ajustez-les.',
    },
    {
      heading: 'Autres catégories',
      text: 'Le Supermax ne figure dans aucune liste à notre connaissance, il prend donc celles du Senior. Les moteurs Aprilia n’ont pas de règles.',
    },
  ],
};

export const preferences: Topic = {
  title: 'Préférences',
  sections: [
    {
      heading: 'Unités',
      text: 'Elles ne changent que ce que vous saisissez et voyez. Les réglages enregistrés restent tels quels.',
    },
    {
      heading: 'Moteur par défaut',
      text: 'Les nouveaux réglages commencent avec lui. À défaut, avec le moteur de votre référence.',
    },
    {
      heading: 'Loi de correction',
      text: 'Elle fixe de combien le gicleur suit l’air. Gardez Venturi, sauf si vos propres notes disent le contraire. En changer retrace toutes les courbes, sans modifier aucun gicleur enregistré.',
    },
  ],
};
