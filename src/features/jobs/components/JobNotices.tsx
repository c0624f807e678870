import {Notice} from '../../../shared/components';
import {useJobNotices} from '../hooks/useJobNotices';

export function JobNotices({jobId}: {jobId?: string}) {
  return useJobNotices(jobId).map((notice, index) => (
    <Notice key={index} {...notice} />
  ));
}
