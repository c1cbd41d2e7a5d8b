import { BillingError, type BillingErrorCode, NetworkError } from '@/services/billing';

const PLAY_ITEM_ALREADY_OWNED = 'ERR_PLAY_7';

const ERROR_CODES_BY_NATIVE_CODE: Record<string, BillingErrorCode> = {
  ERR_STOREKIT_NETWORK: 'network',
  ERR_STOREKIT_PENDING: 'pending',
  ERR_STOREKIT_PRODUCT_NOT_FOUND: 'storeUnavailable',
  ERR_STOREKIT_USER_CANCELLED: 'cancelled',
  'ERR_PLAY_-2': 'storeUnavailable', // FEATURE_NOT_SUPPORTED
  'ERR_PLAY_-1': 'storeUnavailable', // SERVICE_DISCONNECTED
  ERR_PLAY_1: 'cancelled', // USER_CANCELED
  ERR_PLAY_2: 'network', // SERVICE_UNAVAILABLE
  ERR_PLAY_4: 'storeUnavailable', // ITEM_UNAVAILABLE
  ERR_PLAY_12: 'network', // NETWORK_ERROR
};

function getNativeCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'none';
}

export function isAlreadyOwnedError(error: unknown): boolean {
  return getNativeCode(error) === PLAY_ITEM_ALREADY_OWNED;
}

/**
 * `fallbackCode` covers the native codes whose meaning depends on the call. Play's
 * BILLING_UNAVAILABLE is a declined payment in the purchase sheet and an unusable store elsewhere.
 */
export function convertToBillingError(
  error: unknown,
  fallbackCode: BillingErrorCode,
): BillingError {
  if (error instanceof BillingError) return error;
  const nativeCode = getNativeCode(error);
  const code = ERROR_CODES_BY_NATIVE_CODE[nativeCode] ?? fallbackCode;
  const message = `Store call failed with native code ${nativeCode}: ${String(error)}`;
  return code === 'network' ? new NetworkError(message) : new BillingError(code, message);
}
