import { SAMPLE_COLLECTIONS } from './sampleCollections';
import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';

export async function launchSampleStore(collections = SAMPLE_COLLECTIONS) {
  const services = createTestServices({ collections });
  return { services, storage: services.storage, store: await launchStore(services) };
}
