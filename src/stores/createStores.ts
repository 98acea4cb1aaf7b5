import type {Services} from '../services';
import {BackupStore} from './BackupStore';
import {DescriptorLibrary} from './DescriptorLibrary';
import {DescriptorStore} from './DescriptorStore';
import {DoubleTapGuard} from './DoubleTapGuard';
import {ExportStore} from './ExportStore';
import {FileDelivery} from './FileDelivery';
import {FlightStore} from './FlightStore';
import {Persistence} from './Persistence';
import {ProfileStore} from './ProfileStore';
import {StyleSelection} from './StyleSelection';
import {TastingStore} from './TastingStore';
import {ToastStore} from './ToastStore';

export interface Stores {
  toasts: ToastStore;
  profile: ProfileStore;
  descriptors: DescriptorStore;
  descriptorLibrary: DescriptorLibrary;
  flights: FlightStore;
  delivery: FileDelivery;
  exporter: ExportStore;
  backups: BackupStore;
  styleSelection: StyleSelection;
  tasting: TastingStore;
  doubleTapGuard: DoubleTapGuard;
}

export function createStores(services: Services): Stores {
  const toasts = new ToastStore();
  const persistence = new Persistence(services, toasts);
  const profile = new ProfileStore(persistence);
  const descriptors = new DescriptorStore(persistence);
  const flights = new FlightStore(persistence, descriptors);
  const delivery = new FileDelivery(persistence);
  const reloadStores = (): void => {
    profile.reloadProfile();
    descriptors.reloadDescriptors();
    flights.reloadFlights();
  };
  return {
    toasts,
    profile,
    descriptors,
    descriptorLibrary: new DescriptorLibrary(descriptors, flights, toasts),
    flights,
    delivery,
    exporter: new ExportStore(persistence, profile, delivery),
    backups: new BackupStore(persistence, delivery, reloadStores),
    styleSelection: new StyleSelection(),
    tasting: new TastingStore(),
    doubleTapGuard: new DoubleTapGuard(),
  };
}
