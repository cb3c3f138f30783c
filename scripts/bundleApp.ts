import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { BUNDLE_DIRECTORY, getBundlePaths, PLATFORMS, type Platform } from './bundlePaths';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const COMPILER_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const COMPILER_PATH = fileURLToPath(
  import.meta.resolve(`hermes-compiler/hermesc/${COMPILER_DIRECTORY}/hermesc`),
);
// The only Linux build of the compiler is a static x86-64 executable.
const NEEDS_EMULATOR = process.platform === 'linux' && process.arch !== 'x64';

function runTool(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

// Both steps use the options that the Gradle and Xcode release builds use.

function bundleScript(platform: Platform): void {
  const { script, sourceMap } = getBundlePaths(platform);
  runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache key does not cover babel.config.js.
    '--reset-cache',
    '--max-workers=2',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${path.join(BUNDLE_DIRECTORY, `${platform}-assets`)}`,
  ]);
}

function compileBytecode(platform: Platform): void {
  const { script, bytecode } = getBundlePaths(platform);
  const args = ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, script];
  if (NEEDS_EMULATOR) runTool('qemu-x86_64', [COMPILER_PATH, ...args]);
  else runTool(COMPILER_PATH, args);
}

mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  bundleScript(platform);
  compileBytecode(platform);
  const { bytecode } = getBundlePaths(platform);
  console.log(`${path.relative('.', bytecode)}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB`);
}
