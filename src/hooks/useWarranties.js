import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { refetchResources, updateCachedList } from '../api/queryClient.js';
import { createWarranty, fetchInvoice, fetchWarranties } from '../api/warranties.js';
import { findById } from '../helpers/collections.js';
import { INVOICE_EXTENSIONS, normalizeSerial } from '../helpers/warranty.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

const warrantiesQuery = { queryKey: ['warranties'], queryFn: fetchWarranties };

/** The account's warranties, newest first. */
export function useWarranties() {
  return useQuery(warrantiesQuery);
}

/** @param {string} warrantyId `data` is null when no warranty has this id. */
export function useWarranty(warrantyId) {
  return useQuery({ ...warrantiesQuery, select: (warranties) => findById(warranties, warrantyId) });
}

/** A mutation with `uploadProgress`, from 0 to 1. Unmounting aborts the upload. */
export function useRegisterWarranty() {
  const [uploadProgress, setUploadProgress] = useState(0);
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: (fields) => {
      abortControllerRef.current = new AbortController();
      return createWarranty(
        { ...fields, serial: normalizeSerial(fields.serial) },
        { onProgress: setUploadProgress, signal: abortControllerRef.current.signal },
      );
    },
    onMutate: () => setUploadProgress(0),
    onSuccess: (warranty) => {
      refetchResources(['warranties']);
      // The new warranty replaces a rejected one with the same serial.
      updateCachedList('warranties', (warranties) => [
        warranty,
        ...warranties.filter(({ serial }) => serial !== warranty.serial),
      ]);
    },
  });
  return { ...mutation, uploadProgress };
}

/**
 * A mutation that takes 'camera', 'photos' or 'files', and opens the system's picker for that
 * source. Its result is null if the user cancels.
 */
export function usePickInvoice() {
  const { pickDocument, pickPhoto, takePhoto } = useServices();
  const { showError } = useToast();
  const pickersBySource = {
    camera: takePhoto,
    photos: pickPhoto,
    files: () => pickDocument(Object.keys(INVOICE_EXTENSIONS)),
  };
  return useMutation({
    mutationFn: (source) => pickersBySource[source](),
    onError: (error) => showError(error),
  });
}

/**
 * A mutation that downloads the invoice and opens it in the system's share sheet.
 *
 * @param {import('../api/schema').Warranty} warranty
 */
export function useShareInvoice({ id, serial, invoiceContentType }) {
  const { shareFile } = useServices();
  const { showError } = useToast();
  return useMutation({
    mutationFn: async () =>
      shareFile({
        fileName: `${serial}.${INVOICE_EXTENSIONS[invoiceContentType]}`,
        mimeType: invoiceContentType,
        content: await fetchInvoice(id),
      }),
    onError: (error) => showError(error),
  });
}
