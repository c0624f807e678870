import {warehouseOf} from '../../domain';
import {navigator as screens} from '../../src/app/navigation/navigator';
import type {SavedJob} from '../../src/services/jobs/jobs.store';
import type {LocationService} from '../../src/services/location/location.service';
import {phoneStorage} from '../../src/services/storage/storage.adapter';
import {decode} from '../../src/services/storage/storage.format';
import {readWorld} from '../world';

const TWO_KM_NORTH = 0.018;

let warehouse = {lat: 12.09, lng: 8.43};

/** The phone travels with whoever holds it: to the warehouse of the job on screen. */
async function followOpenJob(): Promise<void> {
  const {jobId} =
    ((screens.isReady() && screens.getCurrentRoute()?.params) as {
      jobId?: string;
    }) || {};
  const {current} = phoneStorage;
  const keys = jobId
    ? (await current.getAllKeys()).filter(key => key.endsWith(`/job/${jobId}`))
    : [];
  const saved = decode<SavedJob>(Object.values(await current.getMany(keys))[0]);
  warehouse = saved ? warehouseOf(saved.job) : warehouse;
}

async function check() {
  const {place} = readWorld();
  return place === 'denied' || place === 'blocked' || place === 'approximate'
    ? place
    : null;
}

export const location: LocationService = {
  check,
  request: check,
  openSettings: async () =>
    window.alert(
      'A phone would open its settings. Here, choose a position in the panel.',
    ),
  watch(onFix, onObstacle) {
    async function report() {
      await followOpenJob();
      const {place} = readWorld();
      if (place === 'off') {
        onObstacle(place);
      } else if (place !== 'none') {
        onFix({
          lat: warehouse.lat + (place === 'far' ? TWO_KM_NORTH : 0.0004),
          lng: warehouse.lng,
          accuracyM: place === 'weak' ? 340 : 12,
          at: Date.now(),
          mocked: place === 'mocked',
        });
      }
    }
    const timer = setInterval(report, 400);
    return () => clearInterval(timer);
  },
};
