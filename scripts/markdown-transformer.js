// Metro transformer: a Markdown file becomes a module that exports its text, so the guides ship inside the bundle.
const upstream = require(require('expo/metro-config').getDefaultConfig(process.cwd()).transformer.babelTransformerPath);

module.exports = {
  ...upstream,
  transform: (file) =>
    upstream.transform(
      file.filename.endsWith('.md') ? { ...file, src: `module.exports = ${JSON.stringify(file.src)};` } : file,
    ),
};
