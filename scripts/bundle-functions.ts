import {build} from 'esbuild';
import {dependencies} from '../functions/package.json';

/** Bundles a functions entry with `domain/` and every library but the declared two. */
export async function bundleFunctions(
  entry: string,
  folder: string,
): Promise<string[]> {
  const {metafile} = await build({
    entryPoints: [entry],
    outfile: `${folder}/build/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
    logLevel: 'error',
  });
  return Object.keys(metafile.inputs);
}
