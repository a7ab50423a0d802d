// Starts the API server and Metro. Arguments, such as --reset, go to the server.
import concurrently from 'concurrently';
import {
  requirePythonPath,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths.mjs';

const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const previewQuery = process.env.PORT ? `?apiPort=${process.env.PORT}` : '';

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `"${requirePythonPath()}" -m dev.main {@}`,
      cwd: SERVER_DIRECTORY,
    },
    {
      name: 'metro',
      command: `react-native start --port ${metroPort} --no-interactive`,
      cwd: ROOT_DIRECTORY,
    },
  ],
  {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['failure', 'success'],
  },
);

console.log(
  `Preview: http://localhost:${metroPort}/dev/index.html${previewQuery}`,
);

// Each process has already printed its own error.
result.catch(() => {
  process.exitCode = 1;
});
