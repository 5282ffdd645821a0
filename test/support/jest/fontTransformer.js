// A font module evaluates to its file path, so that Skia and files.readAssetBase64 read the real glyphs.
module.exports = {
  process: (source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
