import {functionsUrl, previewUrl} from './addresses';
import {outside} from './platform-client';
import {amina, loadSampleData} from './sample-data';
import {startPreview} from './stack/preview';
import {withStack} from './stack/with-stack';

withStack({preview: startPreview}, async () => {
  // A function's first call takes seconds, so each is called once before anyone waits on it.
  await Promise.all([
    loadSampleData(),
    outside.mail(),
    fetch(`${functionsUrl}/field/v1/time`),
  ]);
  console.log(`
Lotseal is running at ${previewUrl}/
Sign in as ${amina.email}. The code arrives in the mailbox beside the phone.
Ctrl-C stops everything.`);
  return new Promise(() => {});
});
