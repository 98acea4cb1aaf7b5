import {useEffect, useId, useRef, type ReactElement, type ReactNode} from 'react';
import './dialog.css';

export interface DialogProps {
  role: 'dialog' | 'alertdialog';
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  children: ReactNode;
  onClose(isConfirmed: boolean): void;
}

export function Dialog(props: DialogProps): ReactElement {
  const {role, title, confirmLabel, cancelLabel, isDestructive, children, onClose} = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useEffect(() => {
    dialogRef.current?.showModal();
    dialogRef.current?.focus();
  }, []);

  return (
    <dialog ref={dialogRef} className="dialog" role={role} aria-labelledby={titleId} onCancel={() => onClose(false)}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onClose(true);
        }}
      >
        <h2 id={titleId}>{title}</h2>
        {children}
        <div className="dialog-buttons">
          {cancelLabel && (
            <button type="button" className="plain-button cancel" onClick={() => onClose(false)}>
              {cancelLabel}
            </button>
          )}
          <button className={`plain-button ${isDestructive ? 'destructive' : 'primary'}`}>{confirmLabel}</button>
        </div>
      </form>
    </dialog>
  );
}
