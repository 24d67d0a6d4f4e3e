const TIME_ZONES = [
  { name: 'Europe/Bucharest', city: 'Bucharest', country: 'Romania', searchTerms: ['Bucarest'] },
  { name: 'Europe/Rome', city: 'Rome', country: 'Italy', searchTerms: ['Italia', 'Roma'] },
  {
    name: 'Europe/Vienna',
    city: 'Vienna',
    country: 'Austria',
    searchTerms: ['Wien', 'Österreich'],
  },
];

export function createTimeZoneRoutes() {
  return { 'GET /time-zones': () => TIME_ZONES };
}
