import type {ScreenDefinition} from '../services';

export const BACK_LABEL = 'Back';

export function getCloseLabel(definition: ScreenDefinition): string {
  return definition.closeLabel ?? 'Cancel';
}
