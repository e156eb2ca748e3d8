const { transformSync } = require('esbuild');

/** A Jest transformer that converts a published ES module to CommonJS. */
module.exports = {
  process: sourceText =>
    transformSync(sourceText, { format: 'cjs', loader: 'jsx', jsx: 'automatic' }),
};
