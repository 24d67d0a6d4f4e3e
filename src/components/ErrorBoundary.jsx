import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../theme.js';
import EmptyState from './EmptyState.jsx';

/** Replaces children that throw while rendering with a message and a button that remounts them. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function ErrorFallback({ onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      color={colors.danger}
      title={t('errorBoundary.title')}
      message={t('errorBoundary.message')}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      onAction={onRetry}
      style={styles.fallback}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { backgroundColor: colors.background },
});
