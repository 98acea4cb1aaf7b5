import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {CUSTOMARY_MIN_TOTAL} from '../../domain/setTotal';

export function LowTotalReminder({total}: {total: number | null}): ReactElement | null {
  return total !== null && total < CUSTOMARY_MIN_TOTAL ? (
    <Banner icon="info">{`By custom, ${CUSTOMARY_MIN_TOTAL} is the lowest score that a judge gives.`}</Banner>
  ) : null;
}
