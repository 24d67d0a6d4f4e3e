import { buildTemplateSlots } from '../../../src/helpers/scheduleTemplates.js';

/** @returns {import('../../../src/api/schema').Schedule} Comfort from 07:00 to 23:00, otherwise Eco. */
export function buildSchedule(fields) {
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

/** A target without an element in `backend.schedules` gets the default of `buildSchedule`. */
export function createScheduleRoutes(backend) {
  backend.schedules ??= [];

  function removeSchedule({ params }) {
    backend.schedules = backend.schedules.filter(({ targetId }) => targetId !== params.targetId);
  }

  const findSchedule = (id) =>
    backend.schedules.find(({ targetId }) => targetId === id) ?? buildSchedule();

  return {
    'GET /schedules': ({ query }) => [
      findSchedule(query.installationId),
      ...backend.schedules.filter(({ targetType }) => targetType === 'zone'),
    ],
    'GET /schedules/:targetType/:targetId': ({ params }) => findSchedule(params.targetId),
    'PUT /schedules/:targetType/:targetId': ({ params, body }) => {
      removeSchedule({ params });
      backend.schedules.push(buildSchedule({ ...params, ...body }));
      return findSchedule(params.targetId);
    },
    'DELETE /schedules/:targetType/:targetId': removeSchedule,
  };
}
