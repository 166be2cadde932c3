import { toBase64 } from '@exodus/bytes/base64.js';

/** Opens the browser's file dialog. Resolves with no files when the user cancels. */
export function chooseFiles(attributes: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export async function fetchBase64(url: string): Promise<string> {
  const response = await fetch(url);
  return toBase64(new Uint8Array(await response.arrayBuffer()));
}
