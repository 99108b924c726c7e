export const notSure = {
  title: '¿Dudas?',
  question: {
    straight: 'A fondo en la recta, ¿qué hacía?',
    corners: '¿Y al salir de curvas lentas?',
    plug: '¿De qué color está la punta de la bujía?',
    otherJets: '¿Lo hace con chiclés mayores y también menores?',
    heat: 'Un Evo pobre puede no petardear. ¿Cómo iba al final de la tanda?',
  },
  reply: {
    clean: 'Tiraba limpio hasta el final',
    pops: 'Petardeaba o picaba',
    fades: 'Se venía abajo o se calentaba',
    burbles: 'Borboteaba y no estiraba',
    stumbles: 'Fallaba, no sé bien cómo',
    picksUp: 'Aceleraba limpio',
    bogs: 'Hacía un vacío con sonido hueco',
    hangs: 'Se ahogaba hasta darle un golpe de gas',
    white: 'Blanca o gris claro',
    brown: 'Marrón',
    black: 'Negra o húmeda',
    unread: 'No la he mirado',
    same: 'Sí, igual con todos',
    differs: 'No, cambia con el chiclé',
    untried: 'No he probado ambos',
    steady: 'Tan fuerte como al principio',
    suffers: 'Con menos vueltas, o más caliente de lo normal',
    unnoticed: 'No sabría decirlo',
  },
  outcome: {
    lean: 'Considérala pobre',
    right: 'Iba bien',
    rich: 'Iba rica',
    notJetting: 'No es de carburación',
  },
  finding: {
    whitePlug:
      'Una bujía blanca pesa más que cualquier otra señal. Monta un chiclé mayor antes de volver a rodar. Si sigue blanca, busca una toma de aire.',
    pops: 'Un motor que petardea o pica a fondo puede gripar. Monta un chiclé mayor antes de volver a rodar. Si ninguno lo cura, revisa la alimentación y busca una toma de aire.',
    fades:
      'Perder fuerza o calentarse puede ser el único aviso de un motor pobre. Monta un chiclé mayor antes de volver a rodar, y revisa la refrigeración y la alimentación.',
    bogs: 'Un sonido hueco indica falta de gasolina, así que lo seguro es enriquecer. Cierra además media vuelta el tornillo del aire y busca una toma de aire.',
    stumbles:
      'Un fallo puede ser por pobre o por rica, y solo la pobre rompe motores. Prueba primero un chiclé mayor. Si empeora, iba rica.',
    quietEvo:
      'Puede que vaya bien, pero un Evo pobre puede sonar limpio, así que esto es lo prudente. Mirar la bujía lo aclararía.',
    burbles:
      'Borbotear a fondo indica exceso de gasolina. Cuesta velocidad, no el motor. Baja de chiclé en chiclé y mira la bujía cada vez.',
    blackPlug:
      'La bujía está negra y nada indica que vaya pobre. Una vuelta lenta también la oscurece, así que baja solo un chiclé cada vez.',
    clean: 'Tiraba limpio en todas partes, y nada indica que vaya pobre ni rica.',
    everyJet:
      'Un fallo con todos los chiclés tiene otra causa. Revisa la bujía y su pipa, la batería y el cableado, la válvula de escape, y la bomba y el filtro de gasolina. Descarta una toma de aire antes de volver a rodar.',
    lowCircuit:
      'No toques el chiclé de alta. Abre gas con más suavidad, no lo pises al frenar y revisa la válvula de escape. Luego prueba a abrir media vuelta el tornillo del aire.',
  },
  use: 'Elegir «{{verdict}}»',
  noVerdict: 'Cerrar sin veredicto',
};
