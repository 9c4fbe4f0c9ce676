import "../global.css";

import { type ReactElement, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { DoubleTapGuard } from "./components/common/DoubleTapGuard";
import { CrashScreen } from "./components/startup/CrashScreen";
import { ErrorBoundary } from "./components/startup/ErrorBoundary";
import { LoadingScreen } from "./components/startup/LoadingScreen";
import { RootNavigator } from "./navigation/RootNavigator";
import { PreferencesProvider } from "./PreferencesProvider";
import { type Platform, PlatformContext, usePlatform } from "./platform";
import { createServices, type Services } from "./stores/createServices";
import { ServicesContext } from "./stores/servicesContext";
import { useOutfitFonts } from "./theme/useOutfitFonts";

export function App({ platform }: { platform: Platform }): ReactElement {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesLoader />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

function ServicesLoader(): ReactElement {
  const platform = usePlatform();
  const areFontsReady = useOutfitFonts();
  const [services, setServices] = useState<Services | "loading" | "failed">("loading");

  useEffect(() => {
    if (services !== "loading") return;
    createServices(platform).then(setServices, (error: unknown) => {
      console.error("createServices failed", error);
      setServices("failed");
    });
  }, [platform, services]);

  if (typeof services === "object" && areFontsReady) return <LoadedApp services={services} />;
  return (
    <PreferencesProvider language="system" appearance="system">
      {services === "failed" ? (
        <CrashScreen onRestart={() => setServices("loading")} />
      ) : (
        <LoadingScreen />
      )}
    </PreferencesProvider>
  );
}

/** The services stay above the error boundary, so a render error loses no queued write. */
function LoadedApp({ services }: { services: Services }): ReactElement {
  const language = useStore(services.settingsStore, (state) => state.language);
  const appearance = useStore(services.settingsStore, (state) => state.appearance);
  return (
    <ServicesContext value={services}>
      <PreferencesProvider language={language} appearance={appearance}>
        <ErrorBoundary>
          <DoubleTapGuard>
            <RootNavigator />
          </DoubleTapGuard>
        </ErrorBoundary>
      </PreferencesProvider>
    </ServicesContext>
  );
}
