/** Opens the browser's file dialog. Resolves to `{ name, bytes }`, or null when it is cancelled. */
export function pickBrowserFile(accept = "") {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const [file] = input.files;
      resolve({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
    };
    input.click();
  });
}
