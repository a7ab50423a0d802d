// Builds both release bundles into build/, checks them for development code and
// test logins, and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths.mjs';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|test|node_modules\/(react-dom|react-native-web))\/|^src\/.*\.test\.tsx?$/;
const MEMBERS_PATH = path.join(ROOT_DIRECTORY, 'dev/members.json');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/**
 * @param {string} command
 * @param {string[]} commandArguments
 */
function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

/** @param {string} sourceMapPath */
function findForbiddenSources(sourceMapPath) {
  /** @type {{sections: {map: {sources: string[]}}[]}} */
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}

/** @param {string} bundlePath */
function findTestCredentials(bundlePath) {
  /** @type {{login?: {email: string, password: string}}[]} */
  const members = JSON.parse(readFileSync(MEMBERS_PATH, 'utf8'));
  const bundle = readFileSync(bundlePath, 'utf8');
  return members
    .flatMap(({ login }) => (login ? [login.email, login.password] : []))
    .filter(credential => bundle.includes(credential));
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const forbiddenSources = findForbiddenSources(sourceMapPath);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`,
    );
  }

  const testCredentials = findTestCredentials(bundlePath);
  if (testCredentials.length > 0) {
    throw new Error(
      `The ${platform} bundle contains a login from dev/members.json: ${testCredentials.join(', ')}`,
    );
  }

  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(`Compiled ${path.relative(ROOT_DIRECTORY, bytecodePath)}`);
}
