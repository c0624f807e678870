import {memo} from 'react';
import type {SavedJob} from '../../../services/jobs/jobs.store';
import {LotCard, Pill, Remark, type IconName} from '../../../shared/components';
import {distanceWords, dotted} from '../../../shared/utils/words.utils';
import {statusOf, type WorkState} from '../job.words';

const waiting: Partial<Record<string, {icon: IconName; text: string}>> = {
  draft: {icon: 'save-outline', text: 'Draft on this phone'},
  queued: {icon: 'cloud-upload-outline', text: 'Upload waiting'},
  failed: {icon: 'cloud-offline-outline', text: 'Record kept on this phone'},
};

interface JobCardProps {
  saved: SavedJob;
  work: WorkState;
  due: string;
  distanceM: number | null;
  onOpen(jobId: string): void;
}

export const JobCard = memo(function Row({
  saved,
  work,
  due,
  distanceM,
  onOpen,
}: JobCardProps) {
  const {job, opened, was} = saved;
  const isChanged = Object.keys(was).length > 0;
  const held = work && waiting[work];
  return (
    <LotCard
      commodity={job.commodity}
      lotRef={job.lotRef}
      status={statusOf(saved, work)}
      mark={
        (!opened || isChanged) && (
          <Pill
            label={opened ? 'Changed' : 'New'}
            tone="waiting"
            icon="sparkles"
          />
        )
      }
      lines={[
        dotted(job.warehouseName, job.region),
        dotted(`Due ${due}`, distanceM !== null && distanceWords(distanceM)),
      ]}
      onPress={() => onOpen(job.id)}>
      {held && <Remark tone="brand" {...held} />}
    </LotCard>
  );
});
