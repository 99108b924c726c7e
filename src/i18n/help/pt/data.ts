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
      text: 'Toque em “Restaurar um backup” e escolha o arquivo. Antes de qualquer mudança, você vê o que será adicionado, alterado e apagado, e de quem muda o giclê. “Juntar” mantém o trabalho dos dois celulares, inclusive o que foi apagado, e repetir não faz mal. “Substituir” torna este aparelho uma cópia exata do backup.',
    },
    {
      heading: 'Mudou de ideia?',
      text: 'Toque em “Desfazer” na mensagem, ou abra “Ações recentes” nas Preferências para desfazer algo anterior. O caminho de volta da última restauração fica nas Preferências mesmo depois de fechar o app.',
    },
    {
      heading: 'Num navegador',
      text: 'Os seus dados pertencem ao endereço onde abriu o app, nesse navegador. Uma janela privada esquece-os ao fechar. Com o app instalado na tela inicial, é muito menos provável que o navegador os apague.',
    },
  ],
};
