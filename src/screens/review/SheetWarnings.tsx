import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {WarningList} from '../../components/WarningList';
import type {EntryModel} from '../../stores/EntryModel';
import {useStores} from '../shared/ScreenContext';
import {useSelector} from '../shared/useSelector';

export const SheetWarnings = observer(function SheetWarnings({entry}: {entry: EntryModel}) {
  const {exporter} = useStores();
  const selectWarnings = useCallback((source: EntryModel) => exporter.listWarnings(source), [exporter]);
  const warnings = useSelector(entry, selectWarnings);
  return <WarningList warnings={warnings} />;
});
