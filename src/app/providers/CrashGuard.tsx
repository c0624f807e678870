import {Component, createContext, type ReactNode} from 'react';
import {
  ActionButton,
  BlankSlate,
  Ground,
  Masthead,
} from '../../shared/components';

/** True after a crash, when returning to the last screen might only crash again. */
export const RecoveredContext = createContext(false);

export class CrashGuard extends Component<{children: ReactNode}> {
  state = {crashed: false, recovered: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  render() {
    if (!this.state.crashed) {
      return (
        <RecoveredContext value={this.state.recovered}>
          {this.props.children}
        </RecoveredContext>
      );
    }
    return (
      <Ground>
        <Masthead title="Lotseal" />
        <BlankSlate
          icon="bandage-outline"
          title="Something went wrong"
          hint="What you saved is still on this phone.">
          <ActionButton
            label="Back to my jobs"
            onPress={() => this.setState({crashed: false, recovered: true})}
          />
        </BlankSlate>
      </Ground>
    );
  }
}
