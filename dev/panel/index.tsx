import {useCallback, useEffect, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {useAttempt} from '../../src/shared/hooks/useAttempt';
import {Problem} from '../../src/shared/utils/problem.utils';
import {outside, platform} from '../platform-client';
import {amina, tunde} from '../sample-data';
import {changeWorld, places, readWorld, type World} from '../world';
import {JobControls} from './JobControls';

async function look() {
  const [mail, jobs] = await Promise.all([outside.mail(), platform.listJobs()]);
  const [webhooks, market] = await Promise.all([
    outside.webhooks(),
    platform.listJobs('certified'),
  ]);
  return {mail, jobs, webhooks, market};
}

const timeOf = (timestamp: string) => new Date(timestamp).toLocaleTimeString();

function Feed({
  title,
  empty,
  items = [],
}: {
  title: string;
  empty: string;
  items?: [string, string][];
}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <ul>
        {items.map(([main, detail], index) => (
          <li key={index}>
            <b>{main}</b> <small>{detail}</small>
          </li>
        ))}
        {items.length === 0 && (
          <li>
            <small>{empty}</small>
          </li>
        )}
      </ul>
    </section>
  );
}

function Surroundings() {
  const [world, setWorld] = useState(readWorld);
  return (
    <section>
      <h2>The phone</h2>
      <div className="row">
        <select
          aria-label="Position"
          value={world.place}
          onChange={event =>
            setWorld(changeWorld({place: event.target.value as World['place']}))
          }>
          {Object.entries(places).map(([place, name]) => (
            <option key={place} value={place}>
              {name}
            </option>
          ))}
        </select>
        <label>
          <input
            type="checkbox"
            checked={world.airplane}
            onChange={event =>
              setWorld(changeWorld({airplane: event.target.checked}))
            }
          />{' '}
          Airplane mode
        </label>
      </div>
    </section>
  );
}

function OutsideWorld() {
  const [seen, setSeen] = useState<Awaited<ReturnType<typeof look>>>();
  const {problem, run} = useAttempt();
  const refresh = useCallback(
    () => look().then(setSeen, () => setSeen(last => last && {...last})),
    [],
  );
  useEffect(() => {
    const timer = setTimeout(refresh, seen ? 1000 : 0);
    return () => clearTimeout(timer);
  }, [seen, refresh]);
  const act = (action: () => Promise<unknown>) =>
    run(() =>
      action().then(refresh, (error: Error) =>
        Promise.reject(new Problem(error.message)),
      ),
    );

  return (
    <>
      <h1>The world outside the phone</h1>
      <Feed
        title="Mailbox"
        empty={`Sign in as ${amina.email}, and the code arrives here. ${tunde.email} has no jobs.`}
        items={seen?.mail
          .slice(0, 2)
          .map(({subject, to}) => [subject, `to ${to}`])}
      />
      <Surroundings />
      {seen && <JobControls jobs={seen.jobs} act={act} />}
      {problem && <p role="alert">{problem}</p>}
      <Feed
        title="Live on the market"
        empty="A lot goes live once it is certified."
        items={seen?.market.map(job => [job.lotRef, job.producerName])}
      />
      <Feed
        title="Webhooks received"
        empty="None yet."
        items={seen?.webhooks.map(({type, data, timestamp}) => [
          type,
          `${data.jobId ?? ''} ${timeOf(timestamp)}`,
        ])}
      />
    </>
  );
}

createRoot(document.getElementById('panel') as HTMLElement).render(
  <OutsideWorld />,
);
