import {Dimensions} from 'react-native';
import {getOption} from './options';

function applyFontScale(): void {
  const fontScale = Number(getOption('fontScale') ?? 1);
  Dimensions.get('window').fontScale = fontScale;
  document.documentElement.style.setProperty('--fontScale', String(fontScale));
}

/** Emulates the system text size: `Dimensions` reports it, and preview.css scales font sizes and line heights by it. */
export function emulateFontScale(): void {
  applyFontScale();
  // react-native-web resets `fontScale` on each resize. This listener precedes those of the components.
  Dimensions.addEventListener('change', applyFontScale);
  window.addEventListener('hashchange', () => window.visualViewport?.dispatchEvent(new Event('resize')));
}
