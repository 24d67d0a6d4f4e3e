import { findById } from '../../../src/helpers/collections.js';

export function createPairingRoutes(backend) {
  backend.pairings ??= [];

  return {
    'POST /pairings': () => {
      const sequenceNumber = backend.pairings.length + 1;
      const claim = { id: `pairing-${sequenceNumber}`, claimToken: `claim-${sequenceNumber}` };
      backend.pairings.push({ ...claim, deviceId: null });
      return claim;
    },
    'GET /pairings/:id': ({ params }) => ({
      deviceId: findById(backend.pairings, params.id).deviceId,
    }),
  };
}
