/** Published guidance behind the app's health text. `topic` is 'urine' or 'stool'. */
export const HEALTH_SOURCES = [
  {
    topic: 'urine',
    title: 'Blood in urine',
    publisher: 'NHS',
    url: 'https://www.nhs.uk/conditions/blood-in-urine/',
  },
  {
    topic: 'urine',
    title: 'Keeping hydrated',
    publisher: 'Guy’s and St Thomas’ NHS Foundation Trust',
    url: 'https://www.guysandstthomas.nhs.uk/health-information/keeping-hydrated',
  },
  {
    topic: 'urine',
    title: 'Urine colour chart',
    publisher: 'Healthdirect Australia',
    url: 'https://www.healthdirect.gov.au/urine-colour-chart',
  },
  {
    topic: 'urine',
    title: 'Urine colour in hot weather',
    publisher: 'NSW Health',
    url: 'https://www.health.nsw.gov.au/environment/beattheheat/Pages/urine-colour-chart.aspx',
  },
  {
    topic: 'urine',
    title: 'Signs of dehydration in older people',
    publisher: 'Cochrane',
    url: 'https://www.cochrane.org/CD009647',
  },
  {
    topic: 'urine',
    title: 'Colour and urine concentration',
    publisher: 'European Journal of Clinical Nutrition',
    url: 'https://doi.org/10.1038/ejcn.2016.269',
  },
  {
    topic: 'urine',
    title: 'Research on urine colour charts',
    publisher: 'European Journal of Nutrition',
    url: 'https://link.springer.com/article/10.1007/s00394-020-02460-5',
  },
  {
    topic: 'stool',
    title: 'Bowel symptoms to get checked',
    publisher: 'NHS',
    url: 'https://www.nhs.uk/be-clear-on-cancer/symptoms/bowel-cancer',
  },
];

export const getHealthSources = topic =>
  HEALTH_SOURCES.filter(source => source.topic === topic);
