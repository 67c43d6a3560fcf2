import { limits, Refusal, refuse } from '@laeretid/domain';
import type { Sharp } from 'sharp';
import type { FileReply, NamedBytes } from '../core';

// Enough to print a page at 350 dpi, and it keeps a 48-megapixel photo from growing past the size limit.
const LONGEST_SIDE = 4096;

const PHOTOS = ['image/jpeg', 'image/webp', 'image/avif', 'image/tiff'];
const DRAWINGS = ['image/png', 'image/apng', 'image/gif'];
const IPHONE_PHOTOS = ['image/heic', 'image/heif', 'image/heic-sequence', 'image/heif-sequence'];

function assertWithinPixelLimit({ width, height }: Size): void {
  if (width * height > limits.imagePixels) refuse('image_too_large');
}

async function openImage(bytes: Uint8Array): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // Only the header is read before the check. Many cameras write files that raise a harmless warning.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  assertWithinPixelLimit(await image.metadata());
  return image.autoOrient();
}

// The published types lack the sizes and `dispose`.
type Size = { width: number; height: number };
type HeicImages = (Size & { decode(): Promise<Size & { data: Uint8ClampedArray }> })[] & { dispose(): void };

/** sharp has no HEVC decoder. libheif turns the picture upright as it decodes. */
async function openHeic(buffer: Uint8Array): Promise<Sharp> {
  const [{ default: sharp }, { default: heic }] = await Promise.all([import('sharp'), import('heic-decode')]);
  const images = (await heic.all({ buffer })) as unknown as HeicImages;
  try {
    const [first = refuse('image_unreadable')] = images;
    assertWithinPixelLimit(first);
    const { width, height, data } = await first.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

/** Writes the pixels anew, which leaves the location and all other metadata behind. */
async function redraw(bytes: Uint8Array, type: string) {
  const image = (await (IPHONE_PHOTOS.includes(type) ? openHeic(bytes) : openImage(bytes))).resize({
    width: LONGEST_SIDE,
    height: LONGEST_SIDE,
    fit: 'inside',
    withoutEnlargement: true,
  });
  if (DRAWINGS.includes(type)) {
    const png = await image.clone().png().toBuffer();
    if (png.length <= limits.fileBytes) return { bytes: png, contentType: 'image/png', extension: 'png' };
  }
  const jpeg = await image.flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer();
  return { bytes: jpeg, contentType: 'image/jpeg', extension: 'jpg' };
}

/** A phone sends the name percent-encoded. */
function decoded(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** A name that is safe in a header, an archive and any file system, and whose ending tells the truth. */
function nameFor(given: string, extension: string): string {
  const stem = decoded(given)
    .normalize('NFC')
    .replace(/\.[a-z][a-z0-9]{1,4}$/i, '')
    .replace(/[\p{C}\s/\\:*?"<>|]+/gu, ' ')
    .replace(/^[. ]+/, '');
  return `${[...stem].slice(0, 100).join('').trim() || 'vedlegg'}.${extension}`;
}

/** What is stored of an upload. Its type is judged by its content, never by its name or declared type. */
export async function cleanUpload({ name, bytes }: NamedBytes): Promise<FileReply> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? '';
  if (type === 'application/pdf') return { name: nameFor(name, 'pdf'), contentType: type, bytes };
  if (![...PHOTOS, ...DRAWINGS, ...IPHONE_PHOTOS].includes(type)) refuse('file_type_refused');

  const { extension, ...image } = await redraw(bytes, type).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('image_unreadable');
  });
  return { name: nameFor(name, extension), ...image };
}
