/** Returns the base64 text of a base64 `dataUri`. */
export function getDataUriPayload(dataUri: string): string {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
