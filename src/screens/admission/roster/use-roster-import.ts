import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { admissionMessages } from '@/api/error-messages/admission';
import { importRoster, previewRosterImport, type RosterImportReport } from '@/api/generated';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useAdapters } from '@/platform';

import { refreshAdmission } from '../use-admission-action';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 120_000;

/** It keeps the bytes, so that the import is exactly what the admin previewed. */
type Preview = { fileName: string; bytes: ArrayBuffer; report: RosterImportReport };

export function useRosterImport(onImport: (addedCount: number) => void) {
  const { documents } = useAdapters();
  const [preview, setPreview] = useState<Preview>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const showError = (error: unknown) => setErrorMessage(getErrorMessage(error));

  async function loadPreview() {
    const file = await documents.pickDocument();
    if (!file) return;
    const isTooLarge = file.byteCount > MAX_BYTE_COUNT;
    setPreview(undefined);
    setErrorMessage(isTooLarge ? admissionMessages.roster_too_large : undefined);
    if (isTooLarge) return;

    const bytes = await file.readBytes();
    const { data: report } = await previewRosterImport({ body: bytes, timeout: UPLOAD_TIMEOUT_MS });
    setPreview({ fileName: file.name, bytes, report });
  }

  async function sendImport() {
    setErrorMessage(undefined);
    const { data: report } = await importRoster({ body: preview?.bytes, timeout: UPLOAD_TIMEOUT_MS });
    void refreshAdmission();
    onImport(report.added.count);
  }

  const [chooseFile, isChoosing] = useExclusiveAction(() => loadPreview().catch(showError));
  const [confirmImport, isImporting] = useExclusiveAction(() => sendImport().catch(showError));
  return { preview, errorMessage, chooseFile, isChoosing, confirmImport, isImporting };
}
