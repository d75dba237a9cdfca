/** Presses a button that opens a picker, and picks a file with that content. */
export async function chooseFile(app, button, name, content) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(button)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
