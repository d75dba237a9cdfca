/** The browser's share sheet for files. */
export function download(name: string, content: Blob): void {
  const link = Object.assign(document.createElement('a'), {
    download: name,
    href: URL.createObjectURL(content),
  });
  link.click();
  URL.revokeObjectURL(link.href);
}
