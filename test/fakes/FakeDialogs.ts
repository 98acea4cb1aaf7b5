import type {Confirmation, DialogService} from '../../src/services';

export class FakeDialogs implements DialogService {
  readonly confirmations: Confirmation[] = [];
  readonly messages: {title: string; message: string}[] = [];
  /** The answer to every confirmation until it is reassigned. */
  answer = true;

  async requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    this.confirmations.push(confirmation);
    return this.answer;
  }

  showMessage(title: string, message: string): void {
    this.messages.push({title, message});
  }
}
