import {Component, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {Button, LinkButton} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {SPACING} from '../theme/tokens';

interface ErrorBoundaryProps {
  /** Null on a root screen. */
  onGoBack: (() => void) | null;
  children: ReactNode;
}

/** Shows the recovery screen after a render error. It uses no store, since a store may be what failed. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  override render(): ReactNode {
    const {onGoBack, children} = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <ScrollView style={styles.screen} contentContainerStyle={{flexGrow: 1, padding: SPACING.lg}}>
        <EmptyState
          title="Something went wrong"
          message="This screen could not be shown. Your saved answers and comments are safe."
        >
          <Button label="Try again" icon="refreshCw" onPress={() => this.setState({hasError: false})} />
          {onGoBack && <LinkButton label="Go back" onPress={onGoBack} />}
        </EmptyState>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create(({colors}) => ({
  screen: {backgroundColor: colors.background},
}));
