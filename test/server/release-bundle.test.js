import {execFileSync} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {noMetadataServer} from '../../dev/addresses';
import {dependencies} from '../../functions/package.json';
import root from '../../package.json';
import {bundleFunctions} from '../../scripts/bundle-functions';

test('the production bundle loads outside the checkout, with only its declared dependencies', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'lotseal-'));
  await bundleFunctions('functions/index.ts', folder);
  mkdirSync(join(folder, 'node_modules'));
  for (const name of Object.keys(dependencies)) {
    symlinkSync(
      resolve('node_modules', name),
      join(folder, 'node_modules', name),
    );
  }
  const describe =
    "JSON.stringify(Object.entries(require('./build')).map(([name, {__endpoint}]) => [name, __endpoint]))";
  const output = execFileSync(process.execPath, ['-p', describe], {
    cwd: folder,
    env: {...noMetadataServer, GCLOUD_PROJECT: 'demo-bundle'},
  });
  const code = readFileSync(join(folder, 'build/index.js'), 'utf8');
  rmSync(folder, {recursive: true});

  expect(root.dependencies).toMatchObject(dependencies);
  expect(code.match(/dev-\w+-key|lotseal\.test|dev-mail/)).toBeNull();
  expect(Object.fromEntries(JSON.parse(output))).toEqual({
    field: expect.objectContaining({
      region: ['europe-west1'],
      secretEnvironmentVariables: [{key: 'SMTP_URL'}],
    }),
    platform: expect.objectContaining({
      secretEnvironmentVariables: [
        {key: 'CERTIFICATION_KEY'},
        {key: 'WAREHOUSE_KEY'},
      ],
    }),
    checkRecord: expect.objectContaining({
      eventTrigger: expect.objectContaining({retry: true}),
    }),
    sweep: expect.objectContaining({
      scheduleTrigger: expect.objectContaining({schedule: 'every 15 minutes'}),
    }),
    sendWebhook: expect.objectContaining({
      secretEnvironmentVariables: [{key: 'WEBHOOK_SECRET'}],
    }),
    resendWebhooks: expect.objectContaining({
      secretEnvironmentVariables: [{key: 'WEBHOOK_SECRET'}],
    }),
  });
});
