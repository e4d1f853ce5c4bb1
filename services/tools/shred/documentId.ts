import type { Volume } from '@/types/storage';

/** How to find the file behind a picked document. A path is never guessed. */
export type DocumentSource =
  { by: 'path'; path: string } | { by: 'mediaId'; mediaId: string } | { by: 'descriptor' };

const DOCUMENT_URI = /^content:\/\/([^/]+)\/(?:tree\/[^/]+\/)?document\/([^/?#]+)$/;
const MEDIA_ID = /^(?:msf|image|video|audio|document):(\d+)$/;

function onExternalStorage(id: string, volumes: Volume[]): DocumentSource | null {
  const colon = id.indexOf(':');
  const tag = id.slice(0, Math.max(colon, 0)).toLowerCase();
  const volume = volumes.find(({ isPrimary, uuid }) =>
    tag === 'primary' || tag === 'home' ? isPrimary : uuid?.toLowerCase() === tag
  );
  if (!volume) return null;
  const folder = tag === 'home' ? `${volume.root}/Documents` : volume.root.replace(/\/$/, '');
  return { by: 'path', path: `${folder}/${id.slice(colon + 1)}` };
}

function inMediaStore(id: string): DocumentSource | null {
  const mediaId = MEDIA_ID.exec(id)?.[1];
  return mediaId ? { by: 'mediaId', mediaId } : null;
}

/** Null for a cloud or unknown provider. Throws on a URI that is not validly encoded. */
export function sourceOfDocument(uri: string, volumes: Volume[]): DocumentSource | null {
  const [, authority, encodedId] = DOCUMENT_URI.exec(uri) ?? [];
  const id = decodeURIComponent(encodedId ?? '');
  switch (authority) {
    case 'com.android.externalstorage.documents':
      return onExternalStorage(id, volumes);
    case 'com.android.providers.media.documents':
      return inMediaStore(id);
    case 'com.android.providers.downloads.documents':
      if (id.startsWith('raw:')) return { by: 'path', path: id.slice('raw:'.length) };
      // A bare number is a download's id, not a MediaStore id.
      return /^\d+$/.test(id) ? { by: 'descriptor' } : inMediaStore(id);
    default:
      return null;
  }
}
