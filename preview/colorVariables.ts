import {DARK_COLORS, LIGHT_COLORS, type Colors} from '../src/theme/tokens';

/** Exposes each theme color to the preview's CSS as `--<name>`. */
export function defineColorVariables(): void {
  for (const name of Object.keys(LIGHT_COLORS) as (keyof Colors)[]) {
    document.documentElement.style.setProperty(`--${name}`, `light-dark(${LIGHT_COLORS[name]}, ${DARK_COLORS[name]})`);
  }
}
