import type {Descriptor} from '../../domain/descriptor';

/** A descriptor before it is assigned to a section. `scaleId` defaults to `intensity`. */
export interface DescriptorDefinition
  extends
    Pick<Descriptor, 'key' | 'name' | 'term' | 'reference'>,
    Partial<Pick<Descriptor, 'scaleId' | 'likelyCauses'>> {
  /** Inappropriate unless the style gives it a range. Implied for a fault. */
  isStrong?: boolean;
  /** Omitted from Aroma, where it cannot be perceived. */
  isFlavorOnly?: boolean;
}

export interface FaultDefinition extends DescriptorDefinition {
  likelyCauses: string;
}
