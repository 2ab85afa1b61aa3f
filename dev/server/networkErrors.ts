import type { WebViewLoadError } from '@/adapters/views';

const LOAD_ERRORS_BY_SYSTEM_CODE: [RegExp, WebViewLoadError][] = [
  [/^ENET(DOWN|UNREACH)$/, { code: 'offline' }],
  [/^(ENOTFOUND|EAI_AGAIN)$/, { code: 'unknownHost' }],
  [/CERT|_SSL_|_TLS_|SIGNATURE/, { code: 'invalidCertificate' }],
  [/TIMEOUT|ETIMEDOUT/, { code: 'loadTimeout' }],
  [/^CLEARTEXT_NOT_PERMITTED$/, { code: 'insecureUrl' }],
];

/** Returns an error of the shape with which Node's `fetch` rejects. */
export function createNetworkError(systemCode: string): TypeError {
  return new TypeError(`fetch failed: ${systemCode}`, { cause: { code: systemCode } });
}

export function toLoadError(error: unknown): WebViewLoadError {
  const cause = error instanceof Error ? error.cause : null;
  const systemCode = cause instanceof Object && 'code' in cause ? String(cause.code) : '';
  const entry = LOAD_ERRORS_BY_SYSTEM_CODE.find(([pattern]) => pattern.test(systemCode));
  return entry?.[1] ?? { code: 'connectionFailed' };
}
