/** Each timebank has the same records in its own language. `usersByRole` gives each role a key of PEOPLE. */
export const TIMEBANKS = {
  en: {
    usersByRole: {
      founder: 'alice',
      firstMember: 'ben',
      coAdmin: 'priya',
      secondMember: 'tom',
      debtor: 'grace',
      newcomer: 'sam',
    },
    community: {
      name: 'Easton Timebank',
      description:
        'Neighbours in Easton and St Werburgh’s swapping an hour for an hour. New faces welcome.',
      centerLat: 51.46,
      centerLng: -2.57,
      radiusKm: 5,
      joinMode: 'approval',
    },
    nearbyCommunities: [
      { name: 'Southville Skill Swap', centerLat: 51.44, centerLng: -2.6, radiusKm: 2 },
      { name: 'Bath Time Exchange', centerLat: 51.375, centerLng: -2.362, radiusKm: 10 },
    ],
    pastJobs: [
      'Cut the front hedge',
      'Set up a new phone',
      'Take up two pairs of trousers',
      'Fill in a council form',
      'First guitar lesson',
      'Batch-cook for the freezer',
    ],
    openJobs: [
      {
        title: 'Prune the apple tree',
        description:
          'It has got away from me. I have a ladder and loppers, and there will be cake.',
        skills: ['Gardening'],
        placeText: 'Chelsea Road',
      },
      {
        title: 'Spanish conversation practice',
        description: 'I’m off to Oaxaca in the spring and very rusty.',
        skills: ['Spanish', 'Languages'],
      },
      {
        title: 'Carry a sofa upstairs',
        description: 'Two flights, one awkward corner.',
        skills: ['Moving'],
      },
    ],
    jobTitles: {
      assigned: 'Help with a pension form',
      done_pending: 'Fix a dripping tap',
      disputed: 'Service my bike',
      large: 'Paint the hallway',
      unaffordable: 'Mend a concert dress',
      overdue: 'Recover old photos',
    },
    applicantNote: 'I did my mum’s last week. Saturday morning suits me.',
    disputeReason: 'Only the brakes were done, and it took about an hour.',
    disputeAnswer: 'I also went to the shop for new cables.',
    overdueDispute: { reason: 'It was nearer one hour.', ruling: 'Both agreed to meet halfway.' },
    correctionReason: 'Both agreed it was half an hour shorter.',
    introduction: 'Just moved to Bloy Street with a very friendly greyhound.',
    experience: {
      title: 'Street art walk',
      description: 'Two easy miles of murals, ending at a café.',
      placeText: 'Stapleton Road station',
    },
    item: { title: 'Potted geraniums', description: 'Grown from cuttings. Collect any evening.' },
    chat: [
      'Hi Alice! Is Saturday good for the tree?',
      'Perfect. Ten o’clock?',
      'See you then. I’ll bring the saw.',
    ],
    ticket: { subject: 'Can two timebanks merge?', body: 'Southville asked us about it.' },
  },
  es: {
    usersByRole: {
      founder: 'lucia',
      firstMember: 'mateo',
      coAdmin: 'carmen',
      secondMember: 'youssef',
      debtor: 'pilar',
      newcomer: 'ines',
    },
    community: {
      name: 'Banco de Tiempo de Triana',
      description:
        'Vecinas y vecinos de Triana que cambian una hora por otra. Aquí cabe todo el mundo.',
      centerLat: 37.38,
      centerLng: -5.99,
      radiusKm: 5,
      joinMode: 'approval',
    },
    nearbyCommunities: [
      { name: 'Manos de la Macarena', centerLat: 37.405, centerLng: -5.98, radiusKm: 2 },
      { name: 'Horas de Alcalá', centerLat: 37.338, centerLng: -5.84, radiusKm: 10 },
    ],
    pastJobs: [
      'Regar el patio',
      'Configurar un teléfono nuevo',
      'Arreglar dos pantalones',
      'Rellenar un formulario',
      'Primera clase de guitarra',
      'Cocinar para la semana',
    ],
    openJobs: [
      {
        title: 'Podar el limonero',
        description: 'Se me ha ido de las manos. Tengo escalera y tijeras, y habrá bizcocho.',
        skills: ['Jardinería'],
        placeText: 'Calle Pureza',
      },
      {
        title: 'Practicar conversación en inglés',
        description: 'Tengo una entrevista el mes que viene.',
        skills: ['Inglés', 'Idiomas'],
      },
      {
        title: 'Subir un sofá',
        description: 'Dos pisos y una esquina complicada.',
        skills: ['Mudanzas'],
      },
    ],
    jobTitles: {
      assigned: 'Ayuda con los papeles de la pensión',
      done_pending: 'Arreglar un grifo que gotea',
      disputed: 'Poner a punto mi bicicleta',
      large: 'Pintar el pasillo',
      unaffordable: 'Arreglar un traje de flamenca',
      overdue: 'Recuperar fotos antiguas',
    },
    applicantNote: 'La semana pasada podé el de mi madre. Me viene bien el sábado.',
    disputeReason: 'Solo arregló los frenos y tardó una hora.',
    disputeAnswer: 'También fui a la tienda a comprar los cables.',
    overdueDispute: { reason: 'Fue más bien una hora.', ruling: 'Acordaron un punto medio.' },
    correctionReason: 'Las dos partes acordaron que fue media hora menos.',
    introduction: 'Acabo de mudarme a la calle Castilla con un galgo muy simpático.',
    experience: {
      title: 'Paseo por los alfares',
      description: 'Una ruta tranquila por los talleres de cerámica.',
      placeText: 'Plaza del Altozano',
    },
    item: {
      title: 'Macetas de geranios',
      description: 'De esquejes de mi patio. Se recogen por la tarde.',
    },
    chat: [
      '¡Hola, Lucía! ¿Te va bien el sábado para el limonero?',
      'Perfecto. ¿A las diez?',
      'Allí estaré. Llevo el serrucho.',
    ],
    ticket: { subject: '¿Se pueden unir dos bancos?', body: 'Nos lo preguntan desde la Macarena.' },
  },
};
