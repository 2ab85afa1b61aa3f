import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** The Android back action and `goBack` dispatch GO_BACK; the iOS swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While the caller is mounted, going back calls `onBack` and leaves the route in place. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
