import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { fontAssets } from '../../styles/fonts';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts, the cache and the session are read. It waits for no network call. */
export function StartupGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = !useIsRestoring() && (areFontsLoaded || Boolean(fontError));
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady ? children : null;
}
