import type { Catalogue } from '../catalogue';

export const files = {
  'files.attachment': 'Attachment',
  'files.camera': 'Take photo',
  'files.library': 'Choose photo',
  'files.file': 'Choose file',
  'files.limit': 'An image or a PDF, up to 10 MB.',
  'files.imageLimit': 'An image, up to 10 MB.',
  'files.notAnImage': 'Attach an image, up to 10 MB.',
  'files.remove': 'Remove the attachment',
  'files.uploading': 'Uploading',
  'files.stillUploading': 'Wait until the file is uploaded, then try again.',
  'files.open': 'Open {name}',
  'files.download': 'Download',
  'files.denied.camera': 'Læretid may not use the camera. Allow it in the system settings, or choose a file.',
  'files.denied.library': 'Læretid may not open your photos. Allow it in the system settings, or choose a file.',
  'files.openSettings': 'Open settings',
} satisfies Catalogue<'files'>;
