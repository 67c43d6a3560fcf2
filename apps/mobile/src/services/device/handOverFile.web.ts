import type { Download } from './handOverFile';

export async function handOverFile({ name, mimeType, bytes }: Download) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** A download belongs to the browser, so the app holds no copy to remove. */
export function forgetHandedFiles() {}
