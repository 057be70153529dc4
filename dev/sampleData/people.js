export const PEOPLE = {
  lucia: {
    displayName: 'Lucía Romero',
    language: 'es',
    skills: ['Cocina', 'Trámites', 'Inglés'],
    bio: 'Maestra jubilada. Vivo en Triana desde siempre y me encanta juntar a la gente.',
    homeLat: 37.383,
    homeLng: -6.003,
  },
  mateo: {
    displayName: 'Mateo Núñez',
    language: 'es',
    skills: ['Jardinería', 'Reparaciones', 'Mudanzas'],
    bio: 'Tengo herramientas y una furgoneta.',
  },
  carmen: {
    displayName: 'Carmen Ibáñez',
    language: 'es',
    skills: ['Costura', 'Repostería', 'Acompañamiento'],
  },
  youssef: {
    displayName: 'Youssef El Amrani',
    language: 'es',
    skills: ['Informática', 'Traducción', 'Fotografía'],
  },
  pilar: {
    displayName: 'María del Pilar Fernández de Córdoba',
    language: 'es',
    skills: ['Música', 'Apoyo escolar'],
  },
  ines: {
    displayName: 'Inés Galán',
    language: 'es',
    skills: ['Cuidado de mascotas'],
    homeLat: 37.388,
    homeLng: -5.99,
  },

  alice: {
    displayName: 'Alice Morgan',
    language: 'en',
    skills: ['Cooking', 'Paperwork', 'Spanish'],
    bio: 'Retired teacher. I’ve lived in Easton for thirty years and love bringing people together.',
    homeLat: 51.463,
    homeLng: -2.562,
  },
  ben: {
    displayName: 'Ben Okafor',
    language: 'en',
    skills: ['Gardening', 'Home repairs', 'Moving'],
    bio: 'I have tools and a van.',
  },
  priya: {
    displayName: 'Priya Shah',
    language: 'en',
    skills: ['Sewing', 'Baking', 'Companionship'],
  },
  tom: {
    displayName: 'Tom Kowalski',
    language: 'en',
    skills: ['Computers', 'Bike repair', 'Photography'],
  },
  grace: { displayName: 'Grace Whitfield', language: 'en', skills: ['Music', 'Tutoring'] },
  sam: {
    displayName: 'Sam Reid',
    language: 'en',
    skills: ['Pet care'],
    homeLat: 51.464,
    homeLng: -2.56,
  },
};

export const FEATURED_LOGINS = [
  { name: PEOPLE.alice.displayName, hint: 'Runs a timebank in Bristol' },
  { name: PEOPLE.ben.displayName, hint: 'A member in Bristol' },
  { name: PEOPLE.lucia.displayName, hint: 'Runs a timebank in Sevilla, in Spanish' },
  { name: PEOPLE.mateo.displayName, hint: 'A member in Sevilla, in Spanish' },
];
