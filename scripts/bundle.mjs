// Builds the release JavaScript bundle of each platform and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;

function assertNoDevelopmentModules(sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const developmentModules = sources.filter(source =>
    /^(dev|test|e2e|bench)[\\/]/.test(path.relative('.', source)),
  );
  if (developmentModules.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`);
  }
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: 'inherit' },
  );
  assertNoDevelopmentModules(`${bundlePath}.map`);
  // As in Gradle's release build, the source map takes the debug information out of the bytecode.
  execFileSync(
    hermescPath,
    ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath],
    {
      stdio: 'inherit',
    },
  );
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}
