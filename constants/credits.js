/** Third-party work that ships in the app, in the shape of HEALTH_SOURCES. */
export const CREDITS = [
  {
    title: 'Toilet locations',
    publisher: '© OpenStreetMap contributors, Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'DM Sans',
    publisher: 'The DM Sans Project Authors, SIL Open Font Licence',
    url: 'https://github.com/googlefonts/dm-fonts',
  },
  {
    title: 'Material Design Icons',
    publisher: 'Pictogrammers, Apache Licence 2.0',
    url: 'https://pictogrammers.com/library/mdi/',
  },
];
