export const data = {
  backup: {
    title: 'Backup',
    never: 'Ainda sem backup neste dispositivo',
    last: 'Último backup: {{age}}',
    why: 'Os seus dados estão só neste dispositivo. Um arquivo contém tudo e leva tudo para outro telefone.',
    export: 'Fazer backup',
    share: 'Enviar um backup',
    restore: 'Restaurar um backup',
    working: 'Um momento…',
    notKept:
      'Este navegador não garante manter os seus dados e pode apagá-los se faltar espaço. Instale o app na tela inicial e faça backups frequentes.',
    setAside: 'Voltar aos dados de {{when}}',
  },
  restore: {
    title: 'Restaurar este backup?',
    made: 'Feito em {{when}}',
    mode: 'O que fazer com os dados atuais',
    merge: 'Juntar',
    replace: 'Substituir',
    nothingNew: 'Tudo o que há neste backup já está aqui.',
    confirm: { merge: 'Juntar aos meus dados', replace: 'Substituir os meus dados', fresh: 'Restaurar' },
  },
  refusal: {
    title: 'Nada foi restaurado',
    unreadable: 'Não foi possível abrir o arquivo. Se estiver na nuvem, baixe-o primeiro.',
    tooLarge: 'Este arquivo tem mais de {{megabytes}} MB, mais do que um backup pode ter.',
    tooMany: '{{list}}: este arquivo passa do máximo de {{limit}} que cabe num backup.',
    empty: 'Este arquivo está vazio. Se estiver na nuvem, baixe-o primeiro.',
    notBackup:
      'Este não é um backup do Carb Tuner. Procure um arquivo chamado carb-tuner-backup, terminado em .json.',
    notUtf8:
      'Este arquivo não é texto UTF-8. Escolha o .json tal como o app o guardou, sem comprimir nem converter.',
    cutShort: 'Este backup está incompleto ou corrompido. Copie-o de novo ou escolha um anterior.',
    newer:
      'Este backup foi feito por uma versão mais recente do Carb Tuner. Atualize o app e depois restaure-o.',
    badSection: 'A parte “{{field}}” deste backup falta ou não é válida.',
    badValue: '{{list}}, item {{position}}: o valor de “{{field}}” não é válido.',
    missingValue: '{{list}}, item {{position}}: falta “{{field}}”.',
    duplicate: '{{list}}, item {{position}}: tem o mesmo id de um item anterior.',
    brokenLink: '{{list}}, item {{position}}: “{{field}}” indica algo que não está no backup.',
  },
  newer: {
    title: 'Atualize o Carb Tuner',
    text: 'Uma versão mais recente guardou os dados deste dispositivo. Estão seguros e intactos, e abrem depois de atualizar o app.',
  },
  damaged: {
    title: 'Não é possível ler os seus dados',
    text: 'O arquivo que os contém está danificado. Foi mantido tal como está. Restaure o último backup para continuar.',
    startEmpty: 'Não tenho backup',
    emptyTitle: 'Começar sem dados?',
    emptyText:
      'O app abre vazio. O arquivo danificado fica neste dispositivo, mas o app deixa de tentar abri-lo. Ainda pode restaurar um backup mais tarde, nas Preferências.',
    emptyConfirm: 'Começar do zero',
  },
  crashed: {
    title: 'Esta tela parou de funcionar',
    text: 'Tudo o que guardou está seguro. Se voltar a acontecer, faça um backup e comunique a linha abaixo.',
    back: 'Voltar',
    preferences: 'Abrir as Preferências',
  },
};
