import { dayOf } from '@/domain/days/day';
import { NEW_DEVICE } from '@/domain/ledger/document';
import type { Loaded } from '@/services/Repo';
import type { Services } from '@/services/Services';
import { sampleBusiness } from '../samples/sampleBusiness';
import { createServices as createDevServices } from './dev';

/** Storage of its own, which starts with the sample business. */
export function createServices(): Services {
  const services = createDevServices('paidmark-demo');
  const { repo } = services;

  async function load(): Promise<Loaded> {
    const loaded = await repo.load();
    if (loaded.kind !== 'empty') return loaded;
    await repo.save({
      ledger: sampleBusiness(dayOf(services.now())),
      device: { ...NEW_DEVICE, onboardingDone: true },
    });
    return repo.load();
  }
  return { ...services, repo: { ...repo, load } };
}
