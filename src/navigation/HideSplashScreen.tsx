import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

interface HideSplashScreenProps {
  children: ReactNode;
}

/** Wraps any content that can be the first screen of a launch. */
export function HideSplashScreen({ children }: HideSplashScreenProps): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return children;
}
