import {z} from 'zod';
import type {Descriptor} from './descriptor';
import {buildRequiredTextSchema, timestampSchema} from './fieldSchemas';
import {MAX_LENGTHS} from './limits';
import {DESCRIPTOR_SECTIONS, SECTION_LABELS} from './sections';

export const customDescriptorSchema = z.object({
  id: z.string(),
  name: z.string(),
  section: z.enum(DESCRIPTOR_SECTIONS),
  defaultAppropriate: z.boolean().nullable(),
  createdAt: timestampSchema,
});

export type CustomDescriptor = z.infer<typeof customDescriptorSchema>;
export type CustomDescriptorFields = Pick<CustomDescriptor, 'name' | 'section' | 'defaultAppropriate'>;

type NamedDescriptor = Pick<Descriptor, 'name' | 'section'>;

/** Returns the value that must be unique among descriptors: the section and the case-insensitive name. */
export function getNameKey({section, name}: NamedDescriptor): string {
  return `${section}.${name.normalize().toLowerCase().replace(/\s+/g, ' ')}`;
}

export function buildDescriptorFormSchema(
  otherDescriptors: readonly NamedDescriptor[],
): z.ZodType<CustomDescriptorFields, CustomDescriptorFields> {
  return customDescriptorSchema
    .pick({section: true, defaultAppropriate: true})
    .extend({name: buildRequiredTextSchema(MAX_LENGTHS.descriptorName, 'Enter a name.')})
    .superRefine((fields, context) => {
      const nameKey = getNameKey(fields);
      const duplicate = otherDescriptors.find(descriptor => getNameKey(descriptor) === nameKey);
      if (duplicate) {
        const message = `${SECTION_LABELS[fields.section]} already has “${duplicate.name}”.`;
        context.addIssue({code: 'custom', path: ['name'], message});
      }
    });
}

export function convertToDescriptor({id, name, section, defaultAppropriate}: CustomDescriptor): Descriptor {
  return {
    id,
    key: id,
    section,
    kind: 'custom',
    group: 'custom',
    name,
    term: name,
    reference: '',
    scaleId: 'intensity',
    defaultAppropriate,
    likelyCauses: null,
  };
}
