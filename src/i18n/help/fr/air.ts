import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'L’air du jour',
  sections: [
    {
      heading: 'Que saisir',
      text: 'La température, l’humidité et la pression, relevées sur le circuit et à l’ombre, et l’altitude du circuit. Un circuit retient son altitude : la fois suivante, trois nombres suffisent. Un air froid, sec ou à haute pression est plus dense et demande un gicleur plus gros.',
    },
    {
      heading: 'Avec un appareil de stand',
      text: 'Sous « Autres moyens », vous pouvez donner le point de rosée au lieu de l’humidité, ou seulement la densité relative ou l’altitude-densité. Les appareils les calculent différemment : utilisez le même pour votre réglage éprouvé et pour aujourd’hui.',
    },
    {
      heading: 'Ce que disent les valeurs',
      text: 'La densité de l’air est le poids de l’air humide, et c’est elle que suit la carburation. La densité relative la compare à 1,225 kg/m³. L’altitude-densité est la hauteur où l’atmosphère standard est aussi dense, humidité comprise. La densité de l’air sec exclut la vapeur d’eau.',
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
      text: 'La pression locale est celle que respire le moteur : un baromètre ou un appareil de stand l’affiche, souvent comme pression station ou absolue. La météo, les applis et les relevés d’aéroport donnent la pression au niveau de la mer (QNH), proche de 1013 hPa à toute altitude.',
    },
    {
      heading: 'Pourquoi c’est important',
      text: 'À 1600 m, une prévision de 1011 hPa fait environ 833 hPa sur le circuit. Une prévision saisie comme locale donne un réglage très riche. Une lecture de baromètre saisie au niveau de la mer est réduite deux fois, et donne un réglage pauvre.',
    },
    {
      heading: 'Ce que fait l’appli',
      text: 'Au-dessus de 50 m, elle demande quel type vous avez saisi, et le circuit retient la réponse. Si le nombre ressemble à l’autre type, elle s’arrête et propose la correction. Plus bas, les deux diffèrent à peine.',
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
      text: 'Tant que vous avez du réseau, téléchargez aviationweather.gov/data/cache/metars.cache.csv.gz dans votre navigateur. Il est léger et contient les relevés mondiaux des 90 dernières minutes, de l’Aviation Weather Center de la NOAA. Touchez ensuite « Importer des relevés » et choisissez-le. Le relevé le plus récent de chaque station est gardé.',
    },
    {
      heading: 'Quand se méfier d’une station',
      text: 'Un relevé de plus de 3 heures ou à plus de 50 km peut être utilisé volontairement, et le réglage reste marqué. Un thermomètre sur le circuit vaut mieux que toute station.',
    },
    {
      heading: 'Altitude',
      text: 'La pression de la station est ramenée à l’altitude du circuit. L’appli préfère l’altitude du téléphone, qui peut se tromper de dizaines de mètres. Corrigez-la si vous la connaissez : 100 m font environ 1 % de densité de l’air.',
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
