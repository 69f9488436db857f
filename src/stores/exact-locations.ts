/** The exact locations of the viewer's accepted stays. They persist in secure storage and nowhere else. */
import { create } from 'zustand';

import type { ExactLocation, StayRequest } from '@/api/generated';
import { getToday } from '@/lib/calendar-date';
import { readChunkedText, writeChunkedText } from '@/lib/chunked-storage';
import type { Adapters } from '@/platform';

import { getSessionToken, registerSessionCleanup } from './session';

const STORAGE_KEY = 'exactLocations';

type Entry = { requestId: string; checkOut: string; timeZone: string; location: ExactLocation };

export const useExactLocations = create<{ entries: Entry[] }>(() => ({ entries: [] }));

let lastUpdate = Promise.resolve();

function serializeEntries(entries: Entry[]) {
  return entries.length > 0 ? JSON.stringify(entries) : '';
}

async function readEntries({ secureStorage }: Adapters): Promise<Entry[]> {
  try {
    return JSON.parse((await readChunkedText(secureStorage, STORAGE_KEY)) || '[]');
  } catch {
    // The storage is locked or a write was interrupted. A parse error quotes its input, so it is not reported.
    return useExactLocations.getState().entries;
  }
}

/** Runs updates one at a time. Each also drops the stays that have ended. */
function updateEntries(adapters: Adapters, update: (entries: Entry[]) => Entry[]) {
  lastUpdate = lastUpdate
    .then(async () => {
      const entries = update(await readEntries(adapters)).filter(
        ({ checkOut, timeZone }) => getToday(timeZone) <= checkOut,
      );
      const text = serializeEntries(entries);
      if (text !== serializeEntries(useExactLocations.getState().entries))
        useExactLocations.setState({ entries });
      await writeChunkedText(adapters.secureStorage, STORAGE_KEY, text);
    })
    .catch(adapters.crashReports.recordError);
  return lastUpdate;
}

export function restoreExactLocations(adapters: Adapters) {
  return updateEntries(adapters, (entries) => entries);
}

export function removeExactLocations(adapters: Adapters, requestIds: string[]) {
  return updateEntries(adapters, (entries) =>
    entries.filter((entry) => !requestIds.includes(entry.requestId)),
  );
}

/** Stores the location that a guest's request carries, or removes the stored one if it carries none. */
export function saveExactLocation(adapters: Adapters, request: StayRequest) {
  const { id: requestId, role, checkOut, timeZone, exactLocation: location } = request;
  // A response that arrives after sign-out must not undo the cleanup.
  if (!location || role !== 'guest' || !getSessionToken()) return removeExactLocations(adapters, [requestId]);
  return updateEntries(adapters, (entries) =>
    [...entries.filter((entry) => entry.requestId !== requestId), { requestId, checkOut, timeZone, location }]
      // In a stable order, saving an unchanged location writes nothing.
      .sort((first, second) => first.requestId.localeCompare(second.requestId)),
  );
}

registerSessionCleanup((adapters) => updateEntries(adapters, () => []));
