import type {ComponentType} from 'react';
import type {Route, RouteName} from './screens/routes';

/** Synchronous and durable: a call that returns has been written, and a failed write throws. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Rewrites the underlying file without the bytes of removed and overwritten values. */
  compact(): void;
}

/** Each `path` is relative to the app's export directory, whose absolute path changes on iOS. */
export interface FileService {
  /** Creates the parent directories and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or a directory tree, with its cache copies. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
}

/** A file written through `FileService`. The last segment of `path` is the name that the recipient sees. */
export interface StoredFile {
  path: string;
  mimeType: string;
}

/** `unconfirmed`: the platform reported a dismissal, which Android also reports for some successful shares. */
export type DeliveryResult = 'completed' | 'cancelled' | 'unconfirmed';

export type PickResult = {status: 'picked'; bytes: Uint8Array} | {status: 'cancelled'} | {status: 'tooLarge'};

/** The system sheets. A cancel resolves; any other failure rejects. */
export interface DocumentService {
  shareFile(file: StoredFile): Promise<DeliveryResult>;
  saveFile(file: StoredFile): Promise<DeliveryResult>;
  viewFile(file: StoredFile): Promise<'opened' | 'noViewer'>;
  /** Does not read a file larger than `maxByteCount`, and leaves no copy of the file. */
  pickFile(maxByteCount: number): Promise<PickResult>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogService {
  /** Resolves false when the dialog is cancelled or dismissed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showMessage(title: string, message: string): void;
}

export interface KeepAwakeService {
  activate(): void;
  deactivate(): void;
}

/** Mounted only while the judge picks a date. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

export type TopBarIcon = 'add' | 'edit' | 'expand' | 'reorder' | 'search';

export interface TopBarAction {
  icon: TopBarIcon;
  /** The accessible name; unique within one top bar. */
  label: string;
  onPress(): void;
}

export interface TopBar {
  title: string;
  subtitle?: string;
  /** Right-hand buttons, from left to right. */
  actions?: TopBarAction[];
}

/** The navigation interface of one mounted screen. Its identity is stable, and its methods need no `this`. */
export interface ScreenNavigator {
  /** Whether this screen is displayed with the bottom tabs. */
  readonly isTabRoot: boolean;
  /**
   * Visits `routes` in order. A route that is already open is returned to, which closes all screens and modals above
   * it; any other route is pushed or presented. Ignored unless `isActive()`.
   */
  navigate(...routes: Route[]): void;
  /** Pops this screen or dismisses this modal, without calling the close guard. Ignored unless `isActive()`. */
  goBack(): void;
  /** Replaces the Welcome screen with the bottom tabs. */
  showTabs(): void;
  /** Whether this is the top screen of the selected tab or modal. False as soon as it navigates: a double-tap guard. */
  isActive(): boolean;
  /** Calls `listener` when `isActive()` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  setTopBar(topBar: TopBar): void;
  /** Cancel and Android's back button close a modal only if `guard` resolves true. */
  setCloseGuard(guard: (() => Promise<boolean>) | null): void;
}

export interface ScreenDefinition {
  /** `bare`: a root without a top bar. `tab`: a tab's root. `push`: hides the tabs. `modal`: full screen, with Cancel. */
  presentation: 'bare' | 'tab' | 'push' | 'modal';
  /** Shown until the screen calls `setTopBar`. */
  title: string;
  /** Replaces Cancel on a modal whose edits are already saved. */
  closeLabel?: string;
}

export interface ScreenHostProps {
  route: Route;
  navigator: ScreenNavigator;
}

export interface NavigationConfig {
  screens: Record<RouteName, ScreenDefinition>;
  /** The React root of every screen. */
  ScreenHost: ComponentType<ScreenHostProps>;
  /** Read on each launch, which includes the recreation of the Android activity. */
  getInitialRoot(): 'welcome' | 'tabs';
}

export interface NavigationService {
  start(config: NavigationConfig): void;
}

export interface Services {
  storage: KeyValueStorage;
  files: FileService;
  documents: DocumentService;
  dialogs: DialogService;
  keepAwake: KeepAwakeService;
  navigation: NavigationService;
  DatePicker: ComponentType<DatePickerProps>;
  getCurrentTime(): Date;
  /** Returns a UUID. */
  createId(): string;
}
