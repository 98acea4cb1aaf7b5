import type {ReactElement} from 'react';
import type {BarIcon} from '../../src/navigation/barIcons';

const DATA_URLS = import.meta.glob<string>('./*@3x.png', {
  base: '../../src/navigation/icons',
  query: '?inline',
  import: 'default',
  eager: true,
});

export function BarIconImage({icon}: {icon: BarIcon}): ReactElement {
  return <span className="bar-icon" style={{maskImage: `url(${DATA_URLS[`./${icon}@3x.png`]})`}} />;
}
