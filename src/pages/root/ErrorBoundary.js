import { Component } from 'react';

import FailureScreen from './FailureScreen';

/** Replaces a tree that failed to render. Retry mounts it anew, at its first screen. Nothing is reported to anyone. */
export default class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        if (!this.state.hasFailed) {
            return this.props.children;
        }
        return (
            <FailureScreen
                title="Something went wrong"
                description="Your chats are safe on this device."
                onRetry={() => this.setState({ hasFailed: false })}
            />
        );
    }
}
