import sirv from 'sirv';
import type { ContentHandler } from './desktop-server';

/** Expo names an asset, such as a font or the sound bank, `name.<MD5 hash>.extension`. */
const CONTENT_HASH_PATTERN = /\.[\da-f]{32}\./;

/**
 * Serves the files that `buildDirectory` holds now. sirv lists them once and looks each request up
 * in that list, so no request path reaches the file system.
 */
export function createBuildContentHandler(buildDirectory: string): ContentHandler {
  return {
    handleRequest: sirv(buildDirectory, {
      // The path of a screen gets index.html; any other unknown path gets 404.
      single: true,
      ignores: [/[^\w/-]/],
      etag: true,
      maxAge: 0,
      setHeaders(response, requestPath) {
        if (CONTENT_HASH_PATTERN.test(requestPath)) {
          response.setHeader('Cache-Control', 'max-age=31536000, immutable');
        }
      },
    }),
  };
}
