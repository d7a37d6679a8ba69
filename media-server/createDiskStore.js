const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { pipeline } = require('node:stream/promises');

/** Media files under `directory`. A file appears at its key only when it is complete. */
function createDiskStore(directory) {
  // Inside `directory`, because a rename is atomic only within one file system.
  const incomingDirectory = path.join(directory, 'incoming');
  // A crash can leave partial uploads behind.
  fs.rmSync(incomingDirectory, { recursive: true, force: true });
  fs.mkdirSync(incomingDirectory, { recursive: true });

  const getPath = (key) => path.join(directory, key);

  async function write(key, stream) {
    const temporaryPath = path.join(incomingDirectory, randomUUID());
    const file = await fs.promises.open(temporaryPath, 'wx');
    try {
      // The phone forgets an upload once it is acknowledged, so flush it to disk first.
      await pipeline(stream, file.createWriteStream({ flush: true }));
      await fs.promises.mkdir(path.dirname(getPath(key)), { recursive: true });
      await fs.promises.rename(temporaryPath, getPath(key));
    } finally {
      await fs.promises.rm(temporaryPath, { force: true });
    }
  }

  return {
    directory,
    write,
    exists: (key) => fs.existsSync(getPath(key)),
    remove: (keyOrDirectory) =>
      fs.promises.rm(getPath(keyOrDirectory), { recursive: true, force: true }),
  };
}

module.exports = { createDiskStore };
