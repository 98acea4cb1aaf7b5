import {computed} from 'mobx';
import {convertToDescriptor, type CustomDescriptor, type CustomDescriptorFields} from '../domain/customDescriptor';
import type {DescriptorsById} from '../domain/descriptor';
import {BUILT_IN_DESCRIPTORS} from '../guidelines/descriptorCatalog';
import {DESCRIPTORS_KEY} from '../storage/keys';
import {DESCRIPTORS_RECORD, encodeRecord} from '../storage/recordFormat';
import {createReference} from './observables';
import type {Persistence, Update} from './Persistence';

export function indexDescriptors(customDescriptors: readonly CustomDescriptor[]): DescriptorsById {
  const descriptors = new Map(BUILT_IN_DESCRIPTORS);
  customDescriptors.forEach(descriptor => descriptors.set(descriptor.id, convertToDescriptor(descriptor)));
  return descriptors;
}

export class DescriptorStore {
  private readonly listReference;
  private readonly descriptorsByIdValue = computed(() => indexDescriptors(this.customDescriptors), {keepAlive: true});

  constructor(private readonly persistence: Persistence) {
    this.listReference = createReference(this.readDescriptors());
  }

  get customDescriptors(): readonly CustomDescriptor[] {
    return this.listReference.get();
  }

  /** Built-in and custom. */
  get descriptorsById(): DescriptorsById {
    return this.descriptorsByIdValue.get();
  }

  addDescriptor(fields: CustomDescriptorFields): boolean {
    const id = `${fields.section}.custom_${this.persistence.services.createId()}`;
    return this.saveDescriptors([
      ...this.customDescriptors,
      {...fields, id, createdAt: this.persistence.getTimestamp()},
    ]);
  }

  saveDescriptors(descriptors: CustomDescriptor[], dependentUpdates: readonly Update[] = []): boolean {
    const update = {
      change: encodeRecord(DESCRIPTORS_RECORD, {descriptors}),
      apply: () => this.listReference.set(descriptors),
    };
    return this.persistence.commitUpdates([update, ...dependentUpdates]);
  }

  reloadDescriptors(): void {
    this.listReference.set(this.readDescriptors());
  }

  private readDescriptors(): CustomDescriptor[] {
    return this.persistence.records.readRecord(DESCRIPTORS_RECORD, DESCRIPTORS_KEY)?.descriptors ?? [];
  }
}
