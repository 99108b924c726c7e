export const adapt = {
  title: 'Adaptar a hoje',
  quickTitle: 'Um giclê inicial',
  awaitingAir: 'O giclê aparece aqui. Bastam a temperatura e a altitude.',
  fuelAndName: 'Combustível e nome',
  firstRun: {
    title: 'Agora: monte o {{jet}} e teste',
    text: 'Depois, diga em Hoje se andou pobre, certo ou rico. Assim o app aprende o seu motor.',
    fitted: { kart: 'Já montei: adicionar o meu kart', bike: 'Já montei: adicionar a minha moto' },
    added: '{{name}} adicionado. Depois de andar, diga aqui como foi.',
  },
  noAir: 'Ainda sem ar',
};
