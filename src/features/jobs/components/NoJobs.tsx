import {
  ActionButton,
  BlankSlate,
  Placeholders,
} from '../../../shared/components';
import type {JobList} from '../hooks/useJobList';

export function NoJobs({list}: {list: JobList}) {
  switch (list.emptiness) {
    case 'loading':
      return <Placeholders label="Loading your jobs" />;
    case 'neverSynced':
      return (
        <BlankSlate
          icon="cloud-offline-outline"
          title="Your jobs have not synced yet"
          hint="Connect once to fetch them. After that they open with no signal.">
          <ActionButton
            label="Try again"
            look="outline"
            busy={list.refreshing}
            onPress={list.refresh}
          />
        </BlankSlate>
      );
    case 'noJobs':
      return (
        <BlankSlate
          icon="file-tray-outline"
          title="No jobs assigned yet."
          hint="A job appears here as soon as the certification platform assigns it. Finished work is in the Logbook."
        />
      );
    case 'noMatches':
      return (
        <BlankSlate
          icon="search"
          title="No jobs match"
          hint="Try another word, or fewer filters.">
          <ActionButton
            label="Show all jobs"
            look="outline"
            onPress={list.clearSearch}
          />
        </BlankSlate>
      );
  }
}
