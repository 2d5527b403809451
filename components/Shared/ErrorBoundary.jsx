import { Component } from 'react';
import MessagePage from './MessagePage';

/** The stores live above this, so starting the screens afresh loses nothing. */
export default class ErrorBoundary extends Component {
	state = { error: null };

	static getDerivedStateFromError(error) {
		return { error };
	}

	render() {
		const { error } = this.state;
		if (!error) return this.props.children;
		return (
			<MessagePage
				title="Something went wrong"
				detail={`Your match is saved, and you can resume it from Home. (${error.message})`}
				action="Back to Home"
				onAction={() => this.setState({ error: null })}
			/>
		);
	}
}
