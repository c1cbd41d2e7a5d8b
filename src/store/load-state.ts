import {
  parseRecoveryCopy,
  parseStoredState,
  type RecoveryCopy,
  type StoredState,
} from '@/domain/stored-state';
import type { Services } from '@/services/services';
import { applyTimeout } from '@/shared/timeout';
import { DEVICE_CALL_TIMEOUT_MS } from './background-task';
import { STATE_KEY } from './persistence';

export const CORRUPT_STATE_KEY = 'nutshelf.corrupt-state';

export type LoadResult =
  | { status: 'loaded'; state: StoredState }
  | { status: 'empty'; recoveryCopy: RecoveryCopy | null }
  | { status: 'corrupt'; recoveryCopy: RecoveryCopy | null; corruptText: string }
  | { status: 'unsupportedVersion' | 'readFailed' };

/** Reads the stored state and, if it is missing or corrupt, the recovery copy. Writes nothing. */
export async function loadState(services: Services): Promise<LoadResult> {
  try {
    return await applyTimeout(readState(services), DEVICE_CALL_TIMEOUT_MS);
  } catch {
    return { status: 'readFailed' };
  }
}

/** Call before the corrupt state is overwritten, so that it can still be repaired. */
export function preserveCorruptState({ storage }: Services, corruptText: string): Promise<void> {
  return applyTimeout(storage.setItem(CORRUPT_STATE_KEY, corruptText), DEVICE_CALL_TIMEOUT_MS);
}

async function readState({ storage, recoveryFile }: Services): Promise<LoadResult> {
  const stateText = await storage.getItem(STATE_KEY);
  if (stateText !== null) {
    const result = parseStoredState(stateText);
    if (result.ok) return { status: 'loaded', state: result.data };
    if (result.errorCode === 'unsupportedVersion') return { status: 'unsupportedVersion' };
  }

  const copy = parseRecoveryCopy((await recoveryFile.readText()) ?? '');
  if (!copy.ok && copy.errorCode === 'unsupportedVersion') return { status: 'unsupportedVersion' };
  const recoveryCopy = copy.ok && copy.data.state.stockpile.items.length > 0 ? copy.data : null;
  return stateText === null
    ? { status: 'empty', recoveryCopy }
    : { status: 'corrupt', recoveryCopy, corruptText: stateText };
}
