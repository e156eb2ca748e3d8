import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../store/TranslationContext';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../layout/Screen';

function ErrorFallback({ onReset }: { onReset(): void }): ReactNode {
  const { common } = useTranslation().strings;
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="steps"
          title={common.crashTitle}
          hint={common.crashBody}
          action={{ label: common.crashAction, onPress: onReset }}
        />
      </ScrollView>
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render error, offers to remount `children`. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
