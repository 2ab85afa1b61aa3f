import { createHash } from 'node:crypto';

import type { WebViewContentType } from '@/adapters/views';

export interface FrameTarget {
  contentType: WebViewContentType;
  /** The root URL of a remote site, or the URI of a file. */
  uri: string;
}

/**
 * Gives each web view a subdomain of `localhost`. Every subdomain is a separate site, so it gets
 * its own process and storage, and its name is unguessable, so other pages cannot use the proxy.
 */
export class FrameRegistry {
  private readonly targetsByHostname = new Map<string, FrameTarget>();

  /** Returns the hostname that serves `target`. `sessionId` must be random. */
  registerFrame(sessionId: string, target: FrameTarget): string {
    const hash = createHash('sha256')
      .update(sessionId + target.uri)
      .digest('hex');
    const hostname = `${hash.slice(0, 48)}.localhost`;
    this.targetsByHostname.set(hostname, target);
    return hostname;
  }

  getTarget(hostname: string): FrameTarget | undefined {
    return this.targetsByHostname.get(hostname);
  }
}
