export const data = {
  backup: {
    title: 'Backup',
    never: 'Auf diesem Gerät noch kein Backup erstellt',
    last: 'Letztes Backup: {{age}}',
    why: 'Deine Daten liegen nur auf diesem Gerät. Eine Datei enthält alles und bringt es auf ein anderes Handy.',
    export: 'Jetzt sichern',
    share: 'Backup senden',
    restore: 'Backup einspielen',
    working: 'Einen Moment…',
    notKept:
      'Dieser Browser hat nicht zugesagt, deine Daten zu behalten, und kann sie bei Platzmangel löschen. Installiere die App auf dem Startbildschirm und sichere oft.',
    setAside: 'Zurück zu den Daten vom {{when}}',
  },
  restore: {
    title: 'Dieses Backup einspielen?',
    made: 'Erstellt am {{when}}',
    mode: 'Was mit den vorhandenen Daten geschieht',
    merge: 'Ergänzen',
    replace: 'Ersetzen',
    nothingNew: 'Alles aus diesem Backup ist schon hier.',
    confirm: { merge: 'Meine Daten ergänzen', replace: 'Meine Daten ersetzen', fresh: 'Einspielen' },
  },
  refusal: {
    title: 'Nichts wurde eingespielt',
    unreadable: 'Die Datei ließ sich nicht öffnen. Liegt sie in einer Cloud, lade sie zuerst herunter.',
    tooLarge: 'Diese Datei hat über {{megabytes}} MB, mehr als ein Backup haben kann.',
    tooMany: '{{list}}: Diese Datei enthält mehr als die {{limit}}, die in ein Backup passen.',
    empty: 'Diese Datei ist leer. Liegt sie in einer Cloud, lade sie zuerst herunter.',
    notBackup:
      'Das ist kein Backup von Carb Tuner. Suche eine Datei namens carb-tuner-backup mit der Endung .json.',
    notUtf8:
      'Diese Datei ist kein UTF-8-Text. Wähle die .json-Datei, wie die App sie gespeichert hat, weder gezippt noch umgewandelt.',
    cutShort: 'Dieses Backup ist unvollständig oder beschädigt. Kopiere es erneut oder wähle ein früheres.',
    newer:
      'Dieses Backup stammt aus einer neueren Version von Carb Tuner. Aktualisiere die App und spiele es dann ein.',
    badSection: 'Der Teil „{{field}}“ dieses Backups fehlt oder ist ungültig.',
    badValue: '{{list}}, Eintrag {{position}}: Der Wert von „{{field}}“ ist ungültig.',
    missingValue: '{{list}}, Eintrag {{position}}: „{{field}}“ fehlt.',
    duplicate: '{{list}}, Eintrag {{position}}: Er hat dieselbe ID wie ein früherer Eintrag.',
    brokenLink: '{{list}}, Eintrag {{position}}: „{{field}}“ nennt etwas, das nicht im Backup ist.',
  },
  newer: {
    title: 'Carb Tuner aktualisieren',
    text: 'Eine neuere Version hat die Daten auf diesem Gerät gespeichert. Sie sind sicher und unverändert und öffnen sich nach dem Update der App.',
  },
  damaged: {
    title: 'Deine Daten sind nicht lesbar',
    text: 'Die Datei mit den Daten ist beschädigt. Sie wurde unverändert aufbewahrt. Spiele dein letztes Backup ein, um weiterzumachen.',
    startEmpty: 'Ich habe kein Backup',
    emptyTitle: 'Ohne Daten beginnen?',
    emptyText:
      'Die App öffnet sich leer. Die beschädigte Datei bleibt auf diesem Gerät, wird aber nicht mehr geöffnet. Ein Backup kannst du auch später in den Einstellungen einspielen.',
    emptyConfirm: 'Leer beginnen',
  },
  crashed: {
    title: 'Diese Ansicht ist abgestürzt',
    text: 'Alles Gespeicherte ist sicher. Passiert das öfter, erstelle ein Backup und melde die Zeile unten.',
    back: 'Zurück',
    preferences: 'Einstellungen öffnen',
  },
};
