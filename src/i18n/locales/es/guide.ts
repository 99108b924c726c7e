export const guide = {
  group: {
    start: 'Empieza aquí',
    setups: 'Reglajes',
    air: 'El aire',
    raceDay: 'Día de carrera',
    app: 'La app y tus datos',
  },
  noTopic: 'Ese tema no existe. La Ayuda, en la pantalla de inicio, los muestra todos.',
  symptoms: 'Guía de síntomas',
  symptomsDetail: 'De cómo va a qué cambiar',
  where: '¿Dónde falla?',
  how: '¿Qué hace?',
  place: { low: 'Al salir de curvas lentas', mid: 'A medio gas', high: 'En la recta' },
  symptom: {
    low: {
      lean: 'Hace un vacío con sonido hueco, o no baja de vueltas al cortar',
      rich: 'Se ahoga o ratea, y un golpe de gas lo limpia',
    },
    mid: { lean: 'Da tirones, pica o se queda plano', rich: 'Borbotea y humea, tarda en limpiarse' },
    high: { lean: 'Petardea, pica o se viene abajo, y se calienta', rich: 'Hace cuatro tiempos y no estira' },
  },
  cause: {
    low: { lean: 'Circuito de baja: probablemente pobre', rich: 'Circuito de baja: probablemente rico' },
    mid: {
      lean: 'Circuito de la aguja: probablemente pobre',
      rich: 'Circuito de la aguja: probablemente rico',
    },
    high: { lean: 'Chiclé de alta: probablemente pobre', rich: 'Chiclé de alta: probablemente rico' },
  },
  cure: {
    low: {
      lean: 'Cierra el tornillo del aire. Si no basta, monta un chiclé de baja mayor. No toques el de alta.',
      rich: 'Abre el tornillo del aire. Si no basta, monta un chiclé de baja menor. No toques el de alta.',
    },
    mid: {
      lean: 'Baja el clip una ranura para subir la aguja. Desde la última ranura, monta una aguja más rica. Ir pobre aquí también puede gripar el motor.',
      rich: 'Sube el clip una ranura para bajar la aguja. Desde la ranura superior, monta una aguja más pobre.',
    },
    high: {
      lean: 'Para antes de gripar. Monta un chiclé de alta mayor y mira la bujía antes de volver a rodar.',
      rich: 'Monta el siguiente chiclé de alta menor, de uno en uno, y mira la bujía tras cada cambio.',
    },
  },
  notJetting: 'Causas que no son de carburación',
  otherCauses: {
    low: {
      lean: 'Una toma de aire en la admisión o en un retén del cigüeñal, un chiclé de baja obstruido o láminas rotas.',
      rich: 'Una válvula de escape agarrotada o mal reglada. Técnica: abrir gas de golpe a bajas vueltas o apoyarse en él al frenar. Un punzón de la cuba que pierde.',
    },
    mid: {
      lean: 'Una toma de aire, nivel bajo en la cuba o una válvula de escape que abre demasiado pronto.',
      rich: 'Aguja o pulverizador gastados, nivel alto en la cuba o una válvula de escape que abre tarde.',
    },
    high: {
      lean: 'Falta de gasolina por la bomba, el filtro o el respiradero. Una toma de aire, la caja del filtro suelta o mala refrigeración.',
      rich: 'Filtro de aire sucio o mojado, bujía engrasada, batería floja, motor frío o válvula de escape atascada en cerrado.',
    },
  },
  quietEvo:
    'Un Evo pobre puede no petardear. Quizá solo pierda vueltas o se caliente, así que mira la bujía antes de empobrecer.',
  everyJet:
    'Un fallo que es igual con todos los chiclés no es de carburación. Revisa el encendido, la válvula de escape y la alimentación.',
  which: '¿Cuál es?',
  tryOn: 'Prueba primero en {{name}}',
  unknownParts: 'El paso parte de lo que lleva el carburador, y eso no se sabe.',
  noStep: 'Esta pieza no da más en ese sentido, o tu caja no tiene un chiclé lo bastante cercano.',
  judgedIn: 'Comprobado con el aire de hoy: {{air}}.',
  judgedWithoutAir: 'Sin comprobar con el aire de hoy. Escribe antes la temperatura en Hoy.',
  logLean: 'Primero, anota el {{jet}} como pobre',
  noted: '{{name}}: {{change}} anotado',
};
