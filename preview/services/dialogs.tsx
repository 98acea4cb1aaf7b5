import {createRoot} from 'react-dom/client';
import type {DialogService} from '../../src/services';
import {Dialog, type DialogProps} from './Dialog';

type AlertContent = Omit<DialogProps, 'role' | 'children' | 'onClose'> & {message: string};

function showAlert({message, ...content}: AlertContent): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const reactRoot = createRoot(container);
  return new Promise<boolean>(resolve => {
    reactRoot.render(
      <Dialog {...content} role="alertdialog" onClose={resolve}>
        <p>{message}</p>
      </Dialog>,
    );
  }).finally(() => {
    reactRoot.unmount();
    container.remove();
  });
}

export const dialogs: DialogService = {
  requestConfirmation: showAlert,
  showMessage: (title, message) => void showAlert({title, message, confirmLabel: 'OK'}),
};
