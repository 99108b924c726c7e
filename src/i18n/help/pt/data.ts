import type { Topic } from '../topic';

export const data: Topic = {
  title: 'Os seus dados e backups',
  sections: [
    {
      heading: 'Onde ficam',
      text: 'Neste dispositivo e em mais nenhum lugar. Não há conta, e o app não envia nada. Por isso, perder o telefone, apagar o app ou limpar os dados do navegador leva a sua temporada, se não tiver um backup.',
    },
    {
      heading: 'Um backup após cada fim de semana de corrida',
      text: 'Nas Preferências, toque em “Fazer backup”. Um arquivo contém os seus acertos, notas, pistas, karts, saídas, peças, regras e preferências. Envie-o para o seu e-mail ou guarde-o na nuvem.',
    },
    {
      heading: 'Restaurar ou mudar de telefone',
      text: 'Toque em “Restaurar um backup” e escolha o arquivo. O conteúdo é mostrado antes de algo mudar. “Juntar” adiciona o que falta, o que serve a uma equipe com vários telefones, e repetir não faz mal. “Substituir” torna este dispositivo uma cópia exata do backup.',
    },
    {
      heading: 'Mudou de ideia?',
      text: 'Sempre que apaga algo, “Desfazer” fica disponível até a mensagem seguinte. O mesmo vale para uma restauração, e as Preferências guardam os dados de antes da última, mesmo depois de fechar o app.',
    },
    {
      heading: 'Num navegador',
      text: 'Os seus dados pertencem ao endereço onde abriu o app, nesse navegador. Uma janela privada esquece-os ao fechar. Com o app instalado na tela inicial, é muito menos provável que o navegador os apague.',
    },
  ],
};
