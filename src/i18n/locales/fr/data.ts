export const data = {
  backup: {
    title: 'Sauvegarde',
    never: 'Aucune sauvegarde faite sur cet appareil',
    last: 'Dernière sauvegarde : {{age}}',
    why: 'Vos données ne sont que sur cet appareil. Un seul fichier les contient toutes et les transfère sur un autre téléphone.',
    export: 'Sauvegarder',
    share: 'Envoyer une sauvegarde',
    restore: 'Restaurer une sauvegarde',
    working: 'En cours…',
    notKept:
      'Ce navigateur ne garantit pas de garder vos données et peut les effacer s’il manque de place. Installez l’appli sur l’écran d’accueil et sauvegardez souvent.',
    setAside: 'Revenir aux données du {{when}}',
  },
  restore: {
    title: 'Restaurer cette sauvegarde ?',
    made: 'Faite le {{when}}',
    mode: 'Que faire des données présentes',
    merge: 'Fusionner',
    replace: 'Remplacer',
    nothingNew: 'Tout le contenu de cette sauvegarde est déjà là.',
    confirm: { merge: 'Fusionner mes données', replace: 'Remplacer mes données', fresh: 'Restaurer' },
  },
  refusal: {
    title: 'Rien n’a été restauré',
    unreadable: 'Impossible d’ouvrir le fichier. S’il est dans le cloud, téléchargez-le d’abord.',
    tooLarge: 'Ce fichier dépasse {{megabytes}} Mo, plus que ne peut faire une sauvegarde.',
    tooMany: '{{list}} : ce fichier dépasse les {{limit}} qu’une sauvegarde peut contenir.',
    empty: 'Ce fichier est vide. S’il est dans le cloud, téléchargez-le d’abord.',
    notBackup:
      'Ce n’est pas une sauvegarde Carb Tuner. Cherchez un fichier nommé carb-tuner-backup, terminé par .json.',
    notUtf8:
      'Ce fichier n’est pas du texte UTF-8. Choisissez le fichier .json tel que l’appli l’a enregistré, ni compressé ni converti.',
    cutShort:
      'Cette sauvegarde est incomplète ou altérée. Copiez-la à nouveau ou choisissez-en une plus ancienne.',
    newer:
      'Cette sauvegarde vient d’une version plus récente de Carb Tuner. Mettez l’appli à jour, puis restaurez-la.',
    badSection: 'La partie « {{field}} » de cette sauvegarde est absente ou non valide.',
    badValue: '{{list}}, entrée {{position}} : la valeur de « {{field}} » n’est pas valide.',
    missingValue: '{{list}}, entrée {{position}} : il manque « {{field}} ».',
    duplicate: '{{list}}, entrée {{position}} : elle a le même identifiant qu’une entrée précédente.',
    brokenLink: '{{list}}, entrée {{position}} : « {{field}} » désigne un élément absent de la sauvegarde.',
  },
  newer: {
    title: 'Mettez Carb Tuner à jour',
    text: 'Une version plus récente a enregistré les données de cet appareil. Elles sont intactes et s’ouvriront après la mise à jour.',
  },
  damaged: {
    title: 'Vos données sont illisibles',
    text: 'Le fichier qui les contient est endommagé. Il a été conservé tel quel. Restaurez votre dernière sauvegarde pour continuer.',
    startEmpty: 'Je n’ai pas de sauvegarde',
    emptyTitle: 'Repartir sans données ?',
    emptyText:
      'L’appli s’ouvre vide. Le fichier endommagé reste sur cet appareil, mais l’appli n’essaie plus de l’ouvrir. Vous pourrez restaurer une sauvegarde plus tard, dans les Préférences.',
    emptyConfirm: 'Repartir de zéro',
  },
  crashed: {
    title: 'Cet écran ne fonctionne plus',
    text: 'Tout ce que vous avez enregistré est intact. Si cela se répète, faites une sauvegarde et signalez la ligne ci-dessous.',
    back: 'Revenir',
    preferences: 'Ouvrir les Préférences',
  },
};
