import type { WebViewLoadError } from '../views';

type NetworkErrorCode = Exclude<WebViewLoadError['code'], 'httpError'>;

/** Android's WebViewClient.ERROR_* values are above -20; iOS's NSURLError values are below -999. */
const ERROR_CODES_BY_NATIVE_CODE: [number[], NetworkErrorCode][] = [
  [[-1009, -1018, -1020], 'offline'],
  [[-2, -1003, -1006], 'unknownHost'],
  [[-8, -1001], 'loadTimeout'],
  [[-11, -1200, -1201, -1202, -1203, -1204, -1205, -1206], 'invalidCertificate'],
  [[-1022], 'insecureUrl'],
];

export function toLoadError({
  code,
  description,
}: {
  code: number;
  description: string;
}): WebViewLoadError {
  // Android identifies these two failures only in the description.
  if (description.startsWith('SSL error:')) return { code: 'invalidCertificate' };
  if (description.includes('ERR_CLEARTEXT_NOT_PERMITTED')) return { code: 'insecureUrl' };
  const entry = ERROR_CODES_BY_NATIVE_CODE.find(([nativeCodes]) => nativeCodes.includes(code));
  return { code: entry?.[1] ?? 'connectionFailed' };
}
