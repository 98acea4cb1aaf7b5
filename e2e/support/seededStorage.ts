import type {Services} from '../../src/services';
import {createStores, type Stores} from '../../src/stores/createStores';
import {createFakeServices, type FakeServices} from '../../test/fakes/createFakeServices';

/** Local time, so that the date is March 14 in every time zone. */
export const START_TIME = new Date(2027, 2, 14, 11);

/** Creates records through the stores. `services.storage` takes the raw values that no store would write. */
export type Seed = (stores: Stores, services: FakeServices) => unknown;

/** Runs `seed` on in-memory services. Ids restart on each call, so the result does not depend on other seeds. */
export async function runSeed(seed: Seed): Promise<{stores: Stores; services: FakeServices}> {
  let idCount = 0;
  const services = {
    ...createFakeServices(),
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
  };
  // The stores use neither `navigation` nor `DatePicker`.
  const stores = createStores(services as FakeServices & Services);
  await seed(stores, services);
  const toast = stores.toasts.currentToast;
  if (toast?.type === 'error') {
    throw new Error(`The seed failed: ${toast.title}. ${toast.message}`);
  }
  return {stores, services};
}

export async function buildStorage(seed: Seed): Promise<[key: string, text: string][]> {
  return [...(await runSeed(seed)).services.storage.values];
}
