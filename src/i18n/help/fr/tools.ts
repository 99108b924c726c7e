import type { Topic } from '../topic';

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
