// Sets a scene through the platform API of the running emulators.
import {loopback, ports} from '../../dev/addresses';
import {callPlatform, outside, platform} from '../../dev/platform-client';
import {entryFor} from '../../dev/sample-data';
import {aJobInput, anInspector} from './samples';

export {platform};

export const enrol = changes => platform.putInspector(anInspector(changes));

export const postEntry = (job, changes) =>
  platform.putEntry({...entryFor(job), ...changes});

/** Assigns a job whose lot has a matching entry. `entry` changes that entry, or is null for none. */
export async function assign(inspector, {entry, ...changes} = {}) {
  const input = aJobInput(inspector, changes);
  if (entry !== null) {
    await postEntry(input, entry);
  }
  return platform.putJob(input);
}

export const trace = job => callPlatform('GET', `/jobs/${job.id}`);

export const decide = async (job, decision, reason) =>
  platform.decide((await trace(job)).job, decision, reason);

/** Trades a custom token for an id token, as the Firebase SDK does. */
export async function idTokenFor(token) {
  const response = await fetch(
    `http://${loopback}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({token, returnSecureToken: true}),
    },
  );
  return (await response.json()).idToken;
}

export async function latestCode(inspector) {
  return (await outside.mail())
    .find(mail => mail.to === inspector.email)
    .subject.slice(0, 6);
}
