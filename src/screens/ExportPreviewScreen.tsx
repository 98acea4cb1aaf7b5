import {observer} from 'mobx-react-lite';
import {ZoomablePage} from '../components/ZoomablePage';
import type {EntryModel} from '../stores/EntryModel';
import {DeliveryActions} from './shared/DeliveryActions';
import {useTopBar} from './shared/navigationHooks';
import {useStores} from './shared/ScreenContext';
import {ScreenFrame} from './shared/ScreenFrame';

export const ExportPreviewScreen = observer(function ExportPreviewScreen({entry}: {entry: EntryModel}) {
  const {exporter} = useStores();

  useTopBar({
    title: 'Scoresheet',
    subtitle: exporter.getSheetFileNames(entry.flight).get(entry.id),
    actions: [{icon: 'expand', label: 'Open the PDF', onPress: () => exporter.viewSheet(entry)}],
  });

  return (
    <ScreenFrame
      width="wide"
      footer={
        <DeliveryActions
          isCompact
          isDisabled={entry.state === 'draft'}
          onDeliver={method => exporter.exportSheet(entry, method)}
        />
      }
    >
      <ZoomablePage
        page={exporter.layOutSheet(entry)}
        label={`Scoresheet of entry ${entry.getField('entryNumber')}, total ${entry.total}`}
      />
    </ScreenFrame>
  );
});
