import type { IconName } from '../../styles/icons';
import type { Tone } from '../../styles/theme';

interface FileIcon {
  icon: IconName;
  tone: Tone;
}

const VIEWABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp', 'image/avif', 'image/heic'];

/** The first match applies. */
const FILE_ICONS: (FileIcon & { mimeTypePattern: RegExp })[] = [
  { mimeTypePattern: /^image\//, icon: 'image-outline', tone: 'violet' },
  { mimeTypePattern: /^video\//, icon: 'play-box-outline', tone: 'pink' },
  { mimeTypePattern: /^audio\//, icon: 'music-note', tone: 'teal' },
  { mimeTypePattern: /pdf$/, icon: 'file-pdf-box', tone: 'orange' },
  { mimeTypePattern: /spreadsheet|excel|csv|numbers/, icon: 'file-table-outline', tone: 'green' },
  { mimeTypePattern: /presentation|powerpoint|keynote/, icon: 'presentation', tone: 'yellow' },
  { mimeTypePattern: /text|word|pages|rtf/, icon: 'file-document-outline', tone: 'blue' },
  { mimeTypePattern: /zip|compressed|x-tar/, icon: 'folder-zip-outline', tone: 'neutral' },
];

export function isViewableImage({ mimeType }: { mimeType: string }): boolean {
  return VIEWABLE_IMAGE_TYPES.includes(mimeType);
}

export function getFileIcon(mimeType: string): FileIcon {
  const fileIcon = FILE_ICONS.find(({ mimeTypePattern }) => mimeTypePattern.test(mimeType));
  return fileIcon ?? { icon: 'file-outline', tone: 'neutral' };
}
