import { randomUUID } from 'expo-crypto';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

import type { IncomingShare, IncomingShares } from '../deviceApis';
import { fileSystem } from './fileSystem';

const FILE_URI_PATTERN = /^(file|content):\/\//;
const WEB_URL_PATTERN = /^https?:\/\//i;

/** Everything up to the file name. A document provider encodes a whole path as one segment. */
const DIRECTORY_PATTERN = /^.*(\/|%2F|%3A)/i;

// One share raises several events, and its payload stays readable until its file is copied.
const runExclusively = pLimit(1);

/** Access to a shared file ends with its intent or payload, so the app gets a copy. */
async function copySharedFile(sourceUri: string): Promise<IncomingShare> {
  const directoryUri = `${fileSystem.cacheDirectoryUri}IncomingShares/${randomUUID()}/`;
  const encodedName = sourceUri.replace(/[?#].*/, '').replace(DIRECTORY_PATTERN, '');
  const uri = directoryUri + (encodedName.replace(/^(\.|%2E)+/i, '') || 'file');
  await fileSystem.createDirectory(directoryUri);
  // For "Open with", iOS puts a copy in the app's Inbox directory and never removes it.
  const isInboxCopy = Platform.OS === 'ios' && sourceUri.includes('Inbox/');
  await (isInboxCopy ? fileSystem.moveFile : fileSystem.copyFile)(sourceUri, uri);
  return { type: 'file', uri };
}

/** Handles "Open with" and the HTTPS intent filter. */
async function takeOpenedUrl(url: string): Promise<IncomingShare | null> {
  if (WEB_URL_PATTERN.test(url)) return { type: 'text', text: url };
  return FILE_URI_PATTERN.test(url) ? copySharedFile(url) : null;
}

/** Android gives an HTML file the shareType `text`, so the value decides. */
function isFilePayload({ value, mimeType }: SharePayload): boolean {
  return FILE_URI_PATTERN.test(value) && mimeType !== 'text/plain';
}

/** Only resolving reveals the name of a content URI. It must not run for a link, which it requests. */
async function resolveFileUri({ value }: SharePayload): Promise<string> {
  if (!value.startsWith('content:')) return value;
  const [resolvedPayload] = await getResolvedSharedPayloadsAsync();
  return resolvedPayload?.contentUri ?? value;
}

/** Handles the share sheet. */
async function takeSharedPayloads(): Promise<IncomingShare | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  try {
    const filePayload = payloads.find(isFilePayload);
    if (filePayload) return await copySharedFile(await resolveFileUri(filePayload));
    const urlPayload = payloads.find(({ shareType }) => shareType === 'url');
    return {
      type: 'text',
      text: urlPayload?.value ?? payloads.map(({ value }) => value).join('\n'),
    };
  } finally {
    clearSharedPayloads();
  }
}

export const incomingShares: IncomingShares = {
  subscribe(listener, onError) {
    function deliverShare(url: string | null): void {
      clearInitialURL();
      runExclusively(async () => {
        const share = (url ? await takeOpenedUrl(url) : null) ?? (await takeSharedPayloads());
        if (share) listener(share);
      }).catch(onError);
    }

    deliverShare(getLinkingURL());
    const subscriptions = [
      addEventListener('url', ({ url }) => deliverShare(url)),
      // If iOS refuses the share extension's request to open the app, the payload waits for this.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') deliverShare(null);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
