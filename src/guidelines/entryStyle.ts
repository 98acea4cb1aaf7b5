import type {Entry} from '../domain/entry';
import {buildStyleProfile, formatStyleLabel, type Style, type StyleProfile} from '../domain/style';
import {findStyle} from './styleCatalog';

type StyleIds = Pick<Entry, 'styleId' | 'baseStyleId'>;

/** Stands in for a stored id that the catalog lacks. It is open-ended, so only faults deduct. */
function buildUnknownStyle(id: string): Style {
  return {
    id,
    code: id,
    name: 'Unknown style',
    category: '',
    needsSpecialInfo: false,
    specialInfoPrompt: null,
    acceptsBaseStyle: true,
    isSour: false,
    vitalStatistics: null,
    expectations: {},
    inappropriate: [],
    commonProblems: [],
  };
}

function resolveStyle(id: string): Style {
  return findStyle(id) ?? buildUnknownStyle(id);
}

export function getStyleProfile({styleId, baseStyleId}: StyleIds): StyleProfile {
  const baseStyle = baseStyleId === null ? undefined : findStyle(baseStyleId);
  return buildStyleProfile(resolveStyle(styleId), baseStyle ?? null);
}

/** Returns null for a style that takes no base style, whatever `baseStyleId` is. */
export function getAppliedBaseStyleId({styleId, baseStyleId}: StyleIds): string | null {
  return resolveStyle(styleId).acceptsBaseStyle ? baseStyleId : null;
}

export function getStyleLabel(styleIds: StyleIds): string {
  const label = formatStyleLabel(resolveStyle(styleIds.styleId));
  const baseStyleId = getAppliedBaseStyleId(styleIds);
  return baseStyleId === null ? label : `${label} (base: ${formatStyleLabel(resolveStyle(baseStyleId))})`;
}

export function findUnknownStyleId(styleIds: StyleIds): string | null {
  return (
    [styleIds.styleId, getAppliedBaseStyleId(styleIds)].find(id => id !== null && findStyle(id) === undefined) ?? null
  );
}
