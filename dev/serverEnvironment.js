/* global __dirname */
const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

/**
 * Returns the settings that the dev server starts with: the environment, then server/.env, then its example.
 * @returns {Record<string, string | undefined>}
 */
function readServerEnvironment() {
  const fileSettings = ['.env.example', '.env']
    .map((name) => path.join(__dirname, '..', 'server', name))
    .filter((filePath) => fs.existsSync(filePath))
    .map((filePath) => parseEnv(fs.readFileSync(filePath, 'utf8')));
  return Object.assign({}, ...fileSettings, process.env);
}

module.exports = { readServerEnvironment };
