import {useState} from 'react';
import type {Job} from '../../domain';
import {outside, platform} from '../platform-client';
import {amina, entryFor, sampleJob, tunde} from '../sample-data';

interface JobControlsProps {
  jobs: Job[];
  act(action: () => Promise<unknown>): void;
}

/** What the two platforms can do to a job and its lot. */
export function JobControls({jobs, act}: JobControlsProps) {
  const [jobId, setJobId] = useState<string>();
  const job = jobs.find(({id}) => id === jobId) ?? jobs[0];
  if (!job) {
    return null;
  }
  const other = job.inspectorId === amina.id ? tunde : amina;
  const button = (
    label: string,
    action: () => Promise<unknown>,
    enabled = true,
  ) => (
    <button type="button" disabled={!enabled} onClick={() => act(action)}>
      {label}
    </button>
  );
  const isDecidable = job.open && job.state === 'verified';

  return (
    <>
      <section>
        <h2>Certification platform</h2>
        <div className="row">
          <select
            aria-label="Job"
            value={job.id}
            onChange={event => setJobId(event.target.value)}>
            {jobs.map(({id, lotRef, state, cancelledAt}) => (
              <option key={id} value={id}>
                {lotRef} ({cancelledAt ? 'cancelled' : state})
              </option>
            ))}
          </select>
          {button('Assign a new job', async () =>
            setJobId((await platform.putJob(sampleJob(500 + jobs.length))).id),
          )}
        </div>
        <div className="row">
          {button(
            'Certify',
            () => platform.decide(job, 'certified'),
            isDecidable,
          )}
          {button(
            'Reject',
            () =>
              platform.decide(job, 'rejected', 'The laboratory retest failed.'),
            isDecidable,
          )}
          {button(
            'Cancel job',
            () => platform.cancel(job.id, 'The producer withdrew the lot.'),
            job.open,
          )}
          {button(
            `Reassign to ${other.name}`,
            () => platform.putJob({...job, inspectorId: other.id}),
            job.open,
          )}
        </div>
      </section>
      <section>
        <h2>Warehouse platform</h2>
        <form
          key={job.id}
          className="row"
          onSubmit={event => {
            event.preventDefault();
            const typed = Object.fromEntries(new FormData(event.currentTarget));
            act(() => platform.putEntry({...entryFor(job), ...typed}));
          }}>
          <label>
            <input name="bags" size={4} defaultValue={job.declaredBags} /> bags
          </label>
          <label>
            <input name="netKg" size={6} defaultValue={job.declaredKg} /> kg
          </label>
          <button>Post entry</button>
          {button('Run sweep', outside.sweep)}
        </form>
      </section>
    </>
  );
}
