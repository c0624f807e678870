// Builds what is released, and fails if any development tooling got into it.
// Arguments choose among android, ios and functions; the default is all three.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {relative} from 'node:path';
import {gzipSync} from 'node:zlib';
import {bundleFunctions} from './bundle-functions';

const toolingFolder = /^(dev|test|bench|scripts)[\\/]/;
const toolingText = /demo-lotseal|dev-\w+-key|@lotseal\.test/;

function bundleApp(platform: string): {file: string; sources: string[]} {
  const folder = `build/${platform}`;
  const file = `${folder}/index.bundle`;
  mkdirSync(folder, {recursive: true});
  const options = {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'assets-dest': folder,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...flags],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  const map = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as {
    sources: string[];
  };
  return {file, sources: map.sources};
}

async function bundle(target: string): Promise<void> {
  const {file, sources} =
    target === 'functions'
      ? {
          file: 'functions/build/index.js',
          sources: await bundleFunctions('functions/index.ts', 'functions'),
        }
      : bundleApp(target);
  const code = readFileSync(file);
  const leaks = [
    ...sources
      .map(source => relative('.', source))
      .filter(path => toolingFolder.test(path)),
    ...(toolingText.exec(code.toString()) ?? []),
  ];
  if (leaks.length > 0) {
    throw new Error(`${file} holds development tooling: ${leaks.join(', ')}`);
  }
  const kb = (bytes: Buffer) => `${Math.round(bytes.length / 1024)} KB`;
  console.log(
    `${file}: ${kb(code)}, ${kb(gzipSync(code))} gzipped, from ${sources.length} modules`,
  );
}

async function main(targets: string[]) {
  for (const target of targets.length > 0
    ? targets
    : ['android', 'ios', 'functions']) {
    await bundle(target);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
