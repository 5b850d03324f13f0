// The React Compiler takes only what is marked 'use memo'. Such code must read the client through hooks alone.
module.exports = { presets: [['babel-preset-expo', { 'react-compiler': { compilationMode: 'annotation' } }]] };
