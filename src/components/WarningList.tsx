import type {ReactElement} from 'react';
import {Banner} from './Banner';

export function WarningList({warnings}: {warnings: readonly string[]}): ReactElement {
  return (
    <>
      {warnings.map(warning => (
        <Banner key={warning} tone="offStyle" icon="triangleAlert">
          {warning}
        </Banner>
      ))}
    </>
  );
}
