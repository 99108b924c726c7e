export const upgrade = {
  busy: 'Atualizando os seus dados',
  busyText: 'Isso acontece uma só vez. Se for interrompido, nada se perde.',
  moved: 'Esta versão do app dá outras respostas para:',
  seen: 'OK',
};
