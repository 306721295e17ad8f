const fs = require('node:fs');
const path = require('node:path');

function resolveProjectPath(relativePath) {
  return path.resolve(__dirname, '../..', relativePath);
}

function readProjectFile(relativePath) {
  return fs.readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the paths under `directoryPath`, relative to it, that match `pattern`. */
function listProjectFiles(directoryPath, pattern) {
  return fs
    .readdirSync(resolveProjectPath(directoryPath), { recursive: true })
    .filter(filePath => pattern.test(filePath));
}

module.exports = { listProjectFiles, readProjectFile, resolveProjectPath };
