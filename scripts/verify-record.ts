import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import * as z from 'zod';
import {hashRecord} from '../domain';
import {sha256} from '../functions/core/digest';

const hashed = z.looseObject({recordHash: z.string()});

async function verify(file: string | undefined): Promise<string> {
  if (!file) {
    throw new Error('Usage: npm run verify-record -- FILE');
  }
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', file));
  const record: object = JSON.parse(new TextDecoder().decode(bytes));
  const stated = hashed.safeParse(record).data?.recordHash;
  if (stated === undefined) {
    throw new Error(
      `${file} has no recordHash. Save one record, such as one item of a trace's "inspections".`,
    );
  }
  const recomputed = await hashRecord(record, sha256);
  if (recomputed !== stated) {
    throw new Error(
      `Altered.\n  stated      ${stated}\n  recomputed  ${recomputed}`,
    );
  }
  return `Intact. ${recomputed}`;
}

verify(process.argv[2]).then(console.log, (error: Error) => {
  console.error(
    error instanceof SyntaxError
      ? `The file is not JSON: ${error.message}`
      : error.message,
  );
  process.exitCode = 1;
});
