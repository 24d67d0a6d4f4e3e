import uniqBy from 'lodash/uniqBy.js';

import { buildTemplateSlots } from '../../../src/helpers/scheduleTemplates.js';

/** @returns {import('../../../src/api/schema').Schedule} Comfort from 07:00 to 23:00, otherwise Eco. */
function buildSchedule(fields) {
  return {
    id: 'schedule-1',
    targetType: 'installation',
    targetId: 'installation-1',
    slots: buildTemplateSlots('home'),
    timeZone: 'Europe/Rome',
    updatedAt: '2027-01-04T09:00:00Z',
    ...fields,
  };
}

/** An installation without an element in `backend.schedules` gets the default of `buildSchedule`. */
export function createScheduleRoutes(backend) {
  backend.schedules ??= [];

  function removeSchedule({ params }) {
    backend.schedules = backend.schedules.filter(({ targetId }) => targetId !== params.targetId);
  }

  const listDefaultSchedules = () =>
    backend.installations.map(({ id, timeZone }) => buildSchedule({ targetId: id, timeZone }));

  return {
    'GET /schedules': () => uniqBy([...backend.schedules, ...listDefaultSchedules()], 'targetId'),
    'PUT /schedules/:targetType/:targetId': ({ params, body }) => {
      removeSchedule({ params });
      backend.schedules.push(buildSchedule({ ...params, ...body }));
      return backend.schedules.at(-1);
    },
    'DELETE /schedules/:targetType/:targetId': removeSchedule,
  };
}
