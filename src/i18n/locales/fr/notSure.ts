export const notSure = {
  title: 'Un doute\u00a0?',
  question: {
    straight: 'À fond en ligne droite, que faisait-il\u00a0?',
    corners: 'Et en sortie de virage lent\u00a0?',
    plug: 'De quelle couleur est le bout de la bougie\u00a0?',
    otherJets: 'Le fait-il avec des gicleurs plus gros comme plus petits\u00a0?',
    heat: 'Un Evo pauvre ne pétarade pas toujours. Comment était-il en fin de séance\u00a0?',
  },
  reply: {
    clean: 'Il poussait net jusqu’au bout',
    pops: 'Il pétaradait ou cliquetait',
    fades: 'Il faiblissait ou chauffait',
    burbles: 'Il broutait sans prendre ses tours',
    stumbles: 'Il avait des ratés, durs à décrire',
    picksUp: 'Il reprenait net',
    bogs: 'Il avait un trou avec un son creux',
    hangs: 'Il engorgeait jusqu’à un coup de gaz',
    white: 'Blanc ou gris clair',
    brown: 'Brun',
    black: 'Noir ou humide',
    unread: 'Je n’ai pas regardé',
    same: 'Oui, pareil avec tous',
    differs: 'Non, cela dépend du gicleur',
    untried: 'Je n’ai pas essayé les deux',
    steady: 'Aussi fort qu’au début',
    suffers: 'Moins de régime, ou plus chaud que d’habitude',
    unnoticed: 'Je ne sais pas',
  },
  outcome: {
    lean: 'Considérez-le comme pauvre',
    right: 'Le réglage est bon',
    rich: 'Il était riche',
    notJetting: 'Ce n’est pas la carburation',
  },
  finding: {
    whitePlug:
      'Une bougie blanche l’emporte sur tout autre signe. Montez un gicleur plus gros avant de repartir. Si elle reste blanche, cherchez une prise d’air.',
    pops: 'Un moteur qui pétarade ou cliquette à fond peut serrer. Montez un gicleur plus gros avant de repartir. Si aucun n’y change rien, vérifiez l’arrivée d’essence et cherchez une prise d’air.',
    fades:
      'Faiblir ou chauffer est parfois le seul signe d’un moteur pauvre. Montez un gicleur plus gros avant de repartir, et vérifiez le refroidissement et l’arrivée d’essence.',
    bogs: 'Un son creux signale un manque d’essence\u00a0: enrichir est le plus sûr. Vissez aussi la vis d’air d’un demi-tour, et cherchez une prise d’air.',
    stumbles:
      'Des ratés peuvent venir du pauvre comme du riche, et seul le pauvre casse un moteur. Essayez d’abord un gicleur plus gros. Si c’est pire, il était riche.',
    quietEvo:
      'Il est peut-être bon, mais un Evo pauvre peut sonner net\u00a0: c’est donc l’hypothèse prudente. Un coup d’œil à la bougie trancherait.',
    burbles:
      'Brouter à fond signale trop d’essence. Cela coûte de la vitesse, pas le moteur. Descendez d’un gicleur à la fois, en lisant la bougie à chaque essai.',
    blackPlug:
      'La bougie est noire et rien n’indique un mélange pauvre. Un tour lent la fonce aussi\u00a0: ne descendez que d’un gicleur à la fois.',
    clean: 'Il poussait net partout, et rien n’indique un mélange pauvre ou riche.',
    everyJet:
      'Des ratés avec tous les gicleurs ont une autre cause. Vérifiez la bougie et l’antiparasite, la batterie et le faisceau, la valve d’échappement, la pompe et le filtre à essence. Écartez une prise d’air avant de repartir.',
    lowCircuit:
      'Gardez le gicleur principal. Ouvrez les gaz plus doucement, lâchez-les au freinage et vérifiez la valve d’échappement. Essayez ensuite de dévisser la vis d’air d’un demi-tour.',
  },
  use: 'Choisir «\u00a0{{verdict}}\u00a0»',
  noVerdict: 'Fermer sans verdict',
};
