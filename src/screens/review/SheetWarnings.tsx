import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {Banner} from '../../components/Banner';
import type {EntryModel} from '../../stores/EntryModel';
import {useStores} from '../shared/ScreenContext';
import {useSelector} from '../shared/useSelector';

export const SheetWarnings = observer(function SheetWarnings({entry}: {entry: EntryModel}) {
  const {exporter} = useStores();
  const selectWarnings = useCallback((source: EntryModel) => exporter.listWarnings(source), [exporter]);
  const warnings = useSelector(entry, selectWarnings);
  return (
    <>
      {warnings.map(warning => (
        <Banner key={warning} tone="offStyle" icon="triangleAlert">
          {warning}
        </Banner>
      ))}
    </>
  );
});
