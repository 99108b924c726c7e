import type { Topic } from '../topic';

export const data: Topic = {
  title: 'Deine Daten und Backups',
  sections: [
    {
      heading: 'Wo sie liegen',
      text: 'Auf diesem Gerät und nirgends sonst. Es gibt kein Konto, und die App sendet nichts. Ein verlorenes Handy, eine gelöschte App oder gelöschte Browserdaten nehmen also deine Saison mit, wenn du kein Backup hast.',
    },
    {
      heading: 'Nach jedem Rennwochenende sichern',
      text: 'Tippe in den Einstellungen auf „Jetzt sichern“. Eine Datei enthält deine Setups, Notizen, Strecken, Karts, Läufe, Teile, Regeln und Einstellungen. Maile sie dir selbst oder lege sie in eine Cloud.',
    },
    {
      heading: 'Einspielen oder auf ein neues Handy umziehen',
      text: 'Tippe auf „Backup einspielen“ und wähle die Datei. Bevor etwas geschieht, siehst du, was hinzukommt, geändert und gelöscht wird und wessen Düse sich ändert. „Ergänzen“ behält die Arbeit beider Handys, samt Löschungen, und schadet auch beim zweiten Mal nicht. „Ersetzen“ macht dieses Gerät zur genauen Kopie des Backups.',
    },
    {
      heading: 'Anders überlegt?',
      text: 'Tippe in der Meldung auf „Rückgängig“, oder öffne „Letzte Aktionen“ in den Einstellungen, um etwas Früheres zurückzunehmen. Der Weg zurück vor die letzte Wiederherstellung bleibt in den Einstellungen, auch wenn du die App schließt.',
    },
    {
      heading: 'Im Browser',
      text: 'Deine Daten gehören zu der Adresse, unter der du die App geöffnet hast, in diesem Browser. Ein privates Fenster vergisst sie beim Schließen. Ist die App auf dem Startbildschirm installiert, löscht der Browser sie viel seltener.',
    },
  ],
};
