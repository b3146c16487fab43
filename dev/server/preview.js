// Exports a production bundle of the dev entry and serves it with the dev endpoints.
const { execFileSync } = require('node:child_process');
const { createServer } = require('node:http');
const path = require('node:path');
const { parseArgs } = require('node:util');

const serveStatic = require('serve-static');

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    // The `dev` directory of another checkout, for comparisons.
    project: { type: 'string', default: path.resolve(__dirname, '..') },
  },
});

execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
  cwd: options.project,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});

const { handleDevRequest } = require(path.join(options.project, 'server/middleware'));
const serveFile = serveStatic(path.join(options.project, 'dist'));

createServer((request, response) =>
  handleDevRequest(request, response, () =>
    serveFile(request, response, () => response.writeHead(404).end()),
  ),
).listen(Number(options.port), 'localhost', () =>
  console.log(`Serving http://localhost:${options.port}`),
);
