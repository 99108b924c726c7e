export const start = {
  otherTab: 'O Carb Tuner está aberto em outra aba',
  otherTabText: 'Só uma aba de cada vez pode usar os seus dados. Feche a outra e esta assume.',
  noStorage: 'Armazenamento indisponível',
  noStorageText:
    'Nada foi alterado. Verifique se o dispositivo tem espaço livre. Num navegador, saia do modo privado, permita dados de sites e use um endereço que comece por https ou esteja neste computador.',
  full: 'Este dispositivo está sem espaço',
  fullText: 'Nada foi alterado. Libere algum espaço e tente de novo.',
  missing: 'Recarregue para continuar',
  missingText:
    'Uma parte do app não foi carregada, provavelmente porque uma nova versão a substituiu. Recarregue quando tiver conexão. Tudo o que você salvou está seguro.',
  reload: 'Recarregar',
  retry: 'Tentar de novo',
};
