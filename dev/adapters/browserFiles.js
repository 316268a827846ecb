/** Stands in for the share sheet by downloading the file. */
export async function downloadFile({filename, mimeType, base64}) {
  const response = await fetch(`data:${mimeType};base64,${base64}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = filename;
  link.click();
}

/** Stands in for the document picker with the browser's file dialog. */
export function pickBrowserFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({name: file.name, size: file.size, formValue: file});
    };
    input.click();
  });
}
