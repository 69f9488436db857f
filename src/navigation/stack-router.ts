import {
  type NavigationAction,
  type ParamListBase,
  type Router,
  StackActions,
  type StackNavigationState,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

type StackState = StackNavigationState<ParamListBase>;

const REMOVING_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO', 'REPLACE'];

/**
 * Returns to the screen if it is open with the same parameters, and pushes it otherwise. By default the top
 * screen would take the new parameters and keep its typed text. `getId` is no remedy: it reorders the stack,
 * after which native screens stop receiving touches.
 */
function resolveNavigation(state: StackState, action: NavigationAction): NavigationAction {
  const { name, params } = action.payload as { name: string; params?: object };
  if (name === 'Tabs') return { ...action, payload: { ...action.payload, pop: true } };

  const index = state.routes.findIndex((route) => route.name === name && shallow(route.params, params));
  if (index < 0) return StackActions.push(name, params);
  return index < state.index ? StackActions.pop(state.index - index) : action;
}

export function extendStackRouter<State extends StackState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (action.type === 'NAVIGATE') {
        return router.getStateForAction(state, resolveNavigation(state, action) as Action, options);
      }
      // A screen that leaves after a slow request removes itself, never the screen that is on top by then.
      if (action.source && REMOVING_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, { ...action, target: state.key }, options) ?? state;
      }
      return router.getStateForAction(state, action, options);
    },
  };
}
