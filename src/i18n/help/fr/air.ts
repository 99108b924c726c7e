import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'L’air du jour',
  sections: [
    {
      heading: 'Que saisir',
      text: 'La température, relevée à l’ombre, et l’altitude suffisent : sur de vrais relevés, elles donnent le gicleur à un numéro près 99 fois sur 100. Un circuit connaît son altitude : un seul nombre y suffit. L’air froid est plus dense et demande un gicleur plus gros.',
    },
    {
      heading: 'Humidité et pression',
      text: 'Saisissez-les si vous les avez. Laissées vides, elles sont reprises du dernier relevé du jour à cet endroit, ou estimées : 50 % et {{pressureHpa 1013}} au niveau de la mer. L’air estimé reste marqué partout, et le gicleur est arrondi plus prudemment. Dans un réglage, touchez « Estimer ce qui est resté vide ».',
    },
    {
      heading: 'Avec un appareil de stand',
      text: 'Sous « Autres moyens », vous pouvez donner le point de rosée au lieu de l’humidité, ou seulement la densité relative ou l’altitude-densité. Les appareils les calculent différemment : utilisez le même pour votre réglage éprouvé et pour aujourd’hui.',
    },
    {
      heading: 'Ce que disent les valeurs',
      text: 'La densité de l’air est le poids de l’air humide, et c’est elle que suit la carburation. La densité relative la compare à {{airDensity 1.225}}. L’altitude-densité est la hauteur où l’atmosphère standard est aussi dense, humidité comprise. La densité de l’air sec exclut la vapeur d’eau.',
    },
    {
      heading: 'La saisie',
      text: 'La virgule et le point conviennent, et la touche ± donne le signe moins. Si un nombre semble être dans une autre unité, comme 29,92 pour des inHg, un bouton propose de le convertir. Rien n’est converti tant que vous ne le touchez pas.',
    },
  ],
};

export const pressureKinds: Topic = {
  title: 'Pression locale ou au niveau de la mer',
  sections: [
    {
      heading: 'Deux types',
      text: 'La pression locale est celle que respire le moteur : un baromètre ou un appareil de stand l’affiche, souvent comme pression station ou absolue. La météo, les applis et les relevés d’aéroport donnent la pression au niveau de la mer (QNH), proche de {{pressureHpa 1013}} à toute altitude.',
    },
    {
      heading: 'Pourquoi c’est important',
      text: 'À {{altitudeM 1600}}, une prévision de {{pressureHpa 1011}} fait environ {{pressureHpa 833}} sur le circuit. Une prévision saisie comme locale donne un réglage très riche. Une lecture de baromètre saisie au niveau de la mer est réduite deux fois, et donne un réglage pauvre.',
    },
    {
      heading: 'Ce que fait l’appli',
      text: 'Au-dessus de {{altitudeM 50}}, elle demande si la pression vient d’une appli météo ou d’un appareil ici, et le circuit retient la réponse. Une station domestique ou une montre qui affiche environ {{pressureHpa 1013}} en altitude compte comme une appli. Si le nombre ressemble à l’autre type, elle redemande. Dans le doute, laissez la pression vide.',
    },
  ],
};

export const stations: Topic = {
  title: 'Stations météo',
  sections: [
    {
      heading: 'D’où viennent les relevés',
      text: 'L’appli n’appelle aucun service météo, et votre position reste sur l’appareil. Elle cherche dans un lot de relevés d’aéroport fourni avec elle, et dans ceux que vous importez. Ce lot a l’âge de l’appli, ou c’est un exemple inventé, signalé comme tel.',
    },
    {
      heading: 'Obtenir des relevés récents',
      text: 'Tant que vous avez du réseau, ouvrez « Station la plus proche » et suivez les deux étapes : votre navigateur télécharge metars.cache.csv.gz de l’Aviation Weather Center de la NOAA, puis vous choisissez ce fichier. Il contient les relevés mondiaux des 90 dernières minutes. Le plus récent de chaque station est gardé.',
    },
    {
      heading: 'Quand se méfier d’une station',
      text: 'Un relevé de plus de 3 heures ou à plus de {{distanceKm 50}} peut être utilisé volontairement, et le réglage reste marqué. Un thermomètre sur le circuit vaut mieux que toute station.',
    },
    {
      heading: 'Altitude',
      text: 'La pression de la station est ramenée à l’altitude de votre circuit. Sans circuit, l’appli propose celle du téléphone, que vous pouvez corriger : {{altitudeM 100}} font environ 1 % de densité. Si la station ou le téléphone est à plus de {{altitudeM 200}} au-dessus ou au-dessous de votre lieu, elle demande où vous êtes.',
    },
  ],
};

export const metar: Topic = {
  title: 'Coller un METAR',
  sections: [
    {
      heading: 'De quoi il s’agit',
      text: 'Le relevé météo d’un aéroport, une ligne renouvelée toutes les heures ou demi-heures. Cherchez METAR et l’aéroport le plus proche sur le web, ou faites-le-vous envoyer par quelqu’un qui a du réseau.',
    },
    {
      heading: 'Ce qui est lu',
      text: 'Dans « LIPO 221450Z 15004KT 9999 29/13 Q1013 », 221450Z est le 22 à 14:50 UTC, 29/13 la température et le point de rosée en °C, et Q1013 la pression au niveau de la mer. M signifie moins, et A2992 vaut 29,92 inHg.',
    },
    {
      heading: 'Ce que vous ajoutez',
      text: 'L’altitude de votre circuit, pas celle de l’aéroport, et tout ce qui manque au relevé. Collez un seul relevé à la fois.',
    },
  ],
};
