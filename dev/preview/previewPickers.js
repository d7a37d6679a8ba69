function chooseFiles(inputProperties) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...inputProperties,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function pickImages({ allowsMultiple = false } = {}) {
  const files = await chooseFiles({ accept: 'image/*', multiple: allowsMultiple });
  return { uris: files.map((file) => URL.createObjectURL(file)) };
}

export const previewImages = {
  pickImages,
  getInterruptedPick: async () => ({ uris: [] }),

  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? { uris: [], deniedPermission: 'camera' } : pickImages();
  },

  async resizeImage(uri, { maxSize, format = 'jpeg' }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.8 });
    return { uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height };
  },
};

export const previewDocuments = {
  async pickDocuments() {
    const files = await chooseFiles({ multiple: true });
    return files.map((file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      mime: file.type || 'application/octet-stream',
      size: file.size,
    }));
  },
};
