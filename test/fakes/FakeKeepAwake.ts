import type {KeepAwakeService} from '../../src/services';

export class FakeKeepAwake implements KeepAwakeService {
  isActive = false;

  activate(): void {
    this.isActive = true;
  }

  deactivate(): void {
    this.isActive = false;
  }
}
