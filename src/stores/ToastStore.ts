import {runInAction} from 'mobx';
import {createReference} from './observables';

export interface Toast {
  type: 'success' | 'error';
  title: string;
  message?: string;
}

/** Holds a toast until a screen has displayed it, so one raised at launch or during navigation is not lost. */
export class ToastStore {
  private readonly toastReference = createReference<Toast | null>(null);

  get currentToast(): Toast | null {
    return this.toastReference.get();
  }

  showSuccess(title: string, message?: string): void {
    this.setToast({type: 'success', title, message});
  }

  showError(title: string, message: string): void {
    this.setToast({type: 'error', title, message});
  }

  setToast(toast: Toast | null): void {
    runInAction(() => this.toastReference.set(toast));
  }
}
