import {getDoc, setDoc} from 'firebase/firestore/lite';
import {fieldReplies, MINUTE, SECOND} from '../../../domain';
import {createCalls} from '../../../src/services/server/database.calls';
import {createFieldClient} from '../../../src/services/server/field.client';

jest.mock('firebase/app', () => ({}));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/firestore/lite', () => ({
  doc: jest.fn(),
  getDoc: jest.fn(),
  setDoc: jest.fn(),
}));
jest.useFakeTimers();

const outcomeOf = promise => {
  const outcome = {now: 'pending'};
  promise.then(
    value => (outcome.now = value),
    error => (outcome.now = error.kind),
  );
  return async ms => {
    await jest.advanceTimersByTimeAsync(ms);
    return outcome.now;
  };
};

describe('an upload', () => {
  const SIZE = 900_000;
  let xhr;
  const opened = request => (xhr = request);
  global.XMLHttpRequest = class {
    upload = {};
    open = () => opened(this);
    setRequestHeader() {}
    send() {}
    abort = () => this.onloadend();
    answer(status, body) {
      Object.assign(this, {
        status,
        responseText: typeof body === 'string' ? body : JSON.stringify(body),
      });
      this.onload();
      this.onloadend();
    }
  };

  async function upload() {
    const after = outcomeOf(
      createFieldClient('').call(
        {method: 'PUT', path: '/', jpeg: new Uint8Array(SIZE)},
        fieldReplies.done,
      ),
    );
    await after(0);
    return after;
  }

  test('that stalls halfway is dropped', async () => {
    const after = await upload();
    xhr.upload.onprogress({loaded: SIZE / 2});
    expect(await after(3 * MINUTE)).toBe('unreachable');
  });

  test('that creeps at 50 kbit/s finishes', async () => {
    const after = await upload();
    for (let loaded = 0; loaded <= SIZE; loaded += 50_000 / 8) {
      xhr.upload.onprogress({loaded});
      await after(SECOND);
    }
    xhr.answer(200, {done: true});
    expect(await after(0)).toEqual({done: true});
  });

  test.each([
    [200, '<html>Top up your data</html>', 'unreachable'],
    [200, {balance: 0}, 'unreachable'],
    [403, '<html>Blocked by your carrier</html>', 'unreachable'],
    [500, {error: {code: 'internal', message: ''}}, 'unreachable'],
    [401, {error: {code: 'unauthenticated', message: ''}}, 'shut-out'],
    [403, {error: {code: 'suspended', message: ''}}, 'shut-out'],
    [413, {error: {code: 'too_large', message: ''}}, 'refused'],
  ])('answered %d %j is %s', async (status, body, kind) => {
    const after = await upload();
    xhr.answer(status, body);
    expect(await after(0)).toBe(kind);
  });
});

describe('a record', () => {
  function send(uid = 'amina') {
    const auth = {
      authStateReady: async () => {},
      currentUser: {uid, getIdToken: async () => 'token'},
    };
    return outcomeOf(createCalls({auth}, 'amina').sendRecord({id: 'a'}));
  }

  test('whose traffic is dropped silently times out', async () => {
    setDoc.mockReturnValue(new Promise(() => {}));
    const after = send();
    expect([await after(29 * SECOND), await after(SECOND)]).toEqual([
      'pending',
      'unreachable',
    ]);
  });

  test.each([
    [true, false],
    [false, 'shut-out'],
  ])('that is denied while active is %s gives %s', async (active, outcome) => {
    setDoc.mockRejectedValue({code: 'permission-denied'});
    getDoc.mockResolvedValue({data: () => ({active})});
    expect(await send()(0)).toBe(outcome);
  });

  test('is never sent under another inspector’s sign-in', async () => {
    setDoc.mockClear();
    expect([await send('tunde')(0), setDoc.mock.calls]).toEqual([
      'shut-out',
      [],
    ]);
  });
});
