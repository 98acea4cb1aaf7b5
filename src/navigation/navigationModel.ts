import type {Route} from '../screens/routes';
import type {NavigationConfig, ScreenDefinition, ScreenNavigator, TopBar} from '../services';
import {areRoutesEqual} from './routeEquality';
import {TABS} from './tabs';

export interface OpenScreen {
  readonly id: string;
  readonly route: Route;
  readonly definition: ScreenDefinition;
  readonly navigator: ScreenNavigator;
  topBar: TopBar;
  closeGuard: (() => Promise<boolean>) | null;
}

/** Displays the model's changes. Each method is called after the model has changed. */
export interface NavigationDriver {
  setRoots(roots: OpenScreen[]): void;
  selectTab(root: OpenScreen): void;
  openScreen(screen: OpenScreen, parent: OpenScreen): void;
  /** `closedScreens` is ordered from bottom to top, and `target` is the screen below them. */
  closeScreens(closedScreens: OpenScreen[], target: OpenScreen): void;
  updateTopBar(screen: OpenScreen, previousTopBar: TopBar): void;
}

let screenCount = 0;

/** Tracks the open screens on every platform. Tabs are hidden above a root, so only the selected one has a stack. */
export class NavigationModel {
  /** The Welcome screen, or one screen for each tab. */
  roots: OpenScreen[] = [];
  /** The selected root, then the pushed screens and modals above it. */
  stack: OpenScreen[] = [];
  private readonly listeners = new Set<() => void>();
  private isCloseGuardPending = false;

  constructor(
    private readonly definitions: NavigationConfig['screens'],
    private readonly driver: NavigationDriver,
  ) {}

  setRoot(root: 'welcome' | 'tabs'): void {
    const routes: Route[] = root === 'tabs' ? TABS.map(tab => tab.route) : [{name: 'Welcome'}];
    // A dialog that was open when Android recreated the activity may never resolve its guard.
    this.isCloseGuardPending = false;
    this.roots = routes.map(route => this.createScreen(route));
    this.setStack(this.roots.slice(0, 1));
    this.driver.setRoots(this.roots);
  }

  /** Returns the top screen if its id is `screenId`. */
  findActiveScreen(screenId: string): OpenScreen | undefined {
    const topScreen = this.stack.at(-1);
    return topScreen?.id === screenId ? topScreen : undefined;
  }

  /** Records a tab selection made by the user. An id that is not a root's is ignored. */
  handleRootSelected(screenId: string): void {
    const root = this.roots.find(screen => screen.id === screenId);
    if (root && root !== this.stack[0] && this.stack.length === 1) {
      this.setStack([root]);
    }
  }

  /** Records that the platform removed a screen, as after a back gesture. An id that is not open is ignored. */
  handleScreenRemoved(screenId: string): void {
    const index = this.stack.findIndex(screen => screen.id === screenId);
    if (index > 0) {
      this.setStack(this.stack.slice(0, index));
    }
  }

  /** Closes the top screen if its close guard allows it. */
  async requestClose(screenId: string): Promise<void> {
    const screen = this.findActiveScreen(screenId);
    if (!screen || this.isCloseGuardPending) {
      return;
    }
    this.isCloseGuardPending = true;
    try {
      if (!screen.closeGuard || (await screen.closeGuard())) {
        screen.navigator.goBack();
      }
    } finally {
      this.isCloseGuardPending = false;
    }
  }

  private createScreen(route: Route): OpenScreen {
    const id = `${route.name}-${++screenCount}`;
    const definition = this.definitions[route.name];
    const isActive = (): boolean => this.findActiveScreen(id) !== undefined;
    const screen: OpenScreen = {
      id,
      route,
      definition,
      topBar: {title: definition.title},
      closeGuard: null,
      navigator: {
        isTabRoot: definition.presentation === 'tab',
        isActive,
        navigate: (...routes) => {
          if (isActive()) {
            routes.forEach(nextRoute => this.visitRoute(nextRoute));
          }
        },
        goBack: () => {
          if (isActive()) {
            this.closeScreensAbove(this.stack.length - 2);
          }
        },
        showTabs: () => {
          if (isActive()) {
            this.setRoot('tabs');
          }
        },
        subscribe: listener => this.subscribeToValue(isActive, listener),
        setTopBar: topBar => {
          const previousTopBar = screen.topBar;
          screen.topBar = topBar;
          if (this.stack.includes(screen) || this.roots.includes(screen)) {
            this.driver.updateTopBar(screen, previousTopBar);
          }
        },
        setCloseGuard: guard => {
          screen.closeGuard = guard;
        },
      },
    };
    return screen;
  }

  /** Calls `listener` when a change of `stack` changes `getValue()`. Returns the function that unsubscribes. */
  private subscribeToValue(getValue: () => boolean, listener: () => void): () => void {
    let lastValue = getValue();
    const handleStackChange = (): void => {
      if (getValue() !== lastValue) {
        lastValue = getValue();
        listener();
      }
    };
    this.listeners.add(handleStackChange);
    return () => this.listeners.delete(handleStackChange);
  }

  private visitRoute(route: Route): void {
    const hasRoute = (screen: OpenScreen): boolean => areRoutesEqual(screen.route, route);
    const openIndex = this.stack.findIndex(hasRoute);
    const root = this.roots.find(hasRoute);
    const parent = this.stack.at(-1);
    if (openIndex >= 0) {
      this.closeScreensAbove(openIndex);
    } else if (root) {
      this.closeScreensAbove(0);
      this.setStack([root]);
      this.driver.selectTab(root);
    } else if (parent) {
      const screen = this.createScreen(route);
      this.setStack([...this.stack, screen]);
      this.driver.openScreen(screen, parent);
    }
  }

  private closeScreensAbove(index: number): void {
    const target = this.stack[index];
    const closedScreens = this.stack.slice(index + 1);
    if (!target || closedScreens.length === 0) {
      return;
    }
    this.setStack(this.stack.slice(0, index + 1));
    this.driver.closeScreens(closedScreens, target);
  }

  private setStack(stack: OpenScreen[]): void {
    this.stack = stack;
    [...this.listeners].forEach(listener => listener());
  }
}
