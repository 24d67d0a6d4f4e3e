import {
  createInstallation,
  deleteInstallation,
  updateInstallation,
} from '../api/installations.js';
import { useDeleteMutation, useSaveMutation } from './useRecordMutations.js';
import { useRecord, useRecords } from './useRecords.js';

export function useInstallations() {
  return useRecords('installation');
}

export function useInstallation(installationId) {
  return useRecord('installation', installationId);
}

export function useCreateInstallation() {
  return useSaveMutation('installations', createInstallation);
}

export function useUpdateInstallation(installationId) {
  return useSaveMutation('installations', (fields) => updateInstallation(installationId, fields));
}

export function useDeleteInstallation(installationId) {
  return useDeleteMutation('installations', installationId, deleteInstallation);
}
