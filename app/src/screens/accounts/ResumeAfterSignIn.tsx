import { useEffect } from 'react';
import { interruptedAction } from '../../navigation/afterSignIn';
import type { ScreenProps } from '../../navigation/params';

export default function ResumeAfterSignIn({ navigation }: ScreenProps<'SignIn'>): null {
  useEffect(() => {
    const action = interruptedAction.get();
    interruptedAction.set(null);
    navigation.goBack();
    action?.();
  }, [navigation]);
  return null;
}
