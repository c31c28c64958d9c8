const path = require('node:path');

// By default every asset import is 1, so a test could not tell which clip played.
module.exports = {
  process(_source, filePath) {
    const assetPath = path.relative(process.cwd(), filePath).replaceAll(path.sep, '/');
    return { code: `module.exports = ${JSON.stringify(`/${assetPath}`)};` };
  },
};
