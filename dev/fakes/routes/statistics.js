/** @returns {import('../../../src/api/schema').Statistics} By default, a week without samples. */
export function buildStatistics(fields) {
  return {
    period: 'week',
    startDate: '2027-01-11',
    buckets: [],
    totalKWh: null,
    avgTempC: null,
    cost: null,
    currency: null,
    changePct: null,
    ranking: [],
    flatRanking: [],
    ...fields,
  };
}

/** `GET /stats` answers with the fields in `backend.statistics`, whatever the target and date. */
export function createStatisticsRoutes(backend) {
  return {
    'GET /stats': ({ query }) => buildStatistics({ ...backend.statistics, period: query.period }),
  };
}
