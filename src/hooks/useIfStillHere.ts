import { useNavigation } from 'expo-router';

/** For moving on after slow work: someone who has left meanwhile must stay where they went. */
export function useIfStillHere(): (moveOn: () => void) => void {
  const screen = useNavigation();
  return (moveOn) => {
    if (screen.isFocused()) moveOn();
  };
}
