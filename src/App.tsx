import { QueryClientProvider } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from './account/AccountProvider';
import { InterstitialProvider } from './ads/InterstitialProvider';
import { BackupProvider } from './backup/BackupProvider';
import { CatalogProvider } from './catalog/CatalogProvider';
import { FavoritesProvider } from './favorites/FavoritesProvider';
import { HistoryProvider } from './history/HistoryProvider';
import { createI18n } from './i18n/create-i18n';
import { ListDraftProvider } from './list-import/ListDraftProvider';
import { logError } from './logging/logger';
import { FavoriteLyricsPinner } from './lyrics/FavoriteLyricsPinner';
import { PurchaseProvider } from './purchase/PurchaseProvider';
import { QueueProvider } from './queue/QueueProvider';
import { SearchProvider } from './search/SearchProvider';
import { createQueryClient } from './services/create-query-client';
import type { Services } from './services/services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { SettingsProvider } from './settings/SettingsProvider';
import { SongMatchesProvider } from './songs/SongMatchesProvider';
import type { StorageErrorCode } from './storage/edit-error';
import { InterstitialAd } from './ui/ads/InterstitialAd';
import { ModalQueueProvider } from './ui/components/ModalQueueProvider';
import { showToast } from './ui/components/show-toast';
import { ToastHost } from './ui/components/ToastHost';
import { AppNavigator } from './ui/navigation/AppNavigator';
import { ErrorScreen } from './ui/navigation/ErrorScreen';
import { removeOpenScreen } from './ui/navigation/open-screen';
import { LaunchStateProvider } from './ui/navigation/RestoredNavigationContainer';
import { colors } from './ui/theme/colors';
import { TextScaleProvider } from './ui/theme/TextScaleProvider';
import { VideosProvider } from './videos/VideosProvider';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <AppNavigator />
      <InterstitialAd />
    </AppProviders>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The error boundary is outside every provider that reads data. Try again reads it all again. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [i18n] = useState(() => createI18n(services.deviceLocale));

  function handleRenderError(error: unknown): void {
    logError(error);
    // Returning to the screen that failed would fail again.
    removeOpenScreen(services.keyValueStorage).catch(logError);
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary FallbackComponent={ErrorScreen} onError={handleRenderError}>
              <LaunchStateProvider>
                <DomainProviders>
                  <TextScaleProvider>
                    <ModalQueueProvider>
                      <ListDraftProvider>{children}</ListDraftProvider>
                    </ModalQueueProvider>
                    <ToastHost />
                  </TextScaleProvider>
                </DomainProviders>
              </LaunchStateProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function DomainProviders({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { networkMonitor } = useServices();
  const [queryClient] = useState(() => createQueryClient(networkMonitor));

  function showSaveError(errorCode: StorageErrorCode): void {
    showToast({
      message: t(errorCode === 'storage_newer' ? 'common.updateToSave' : 'common.saveFailed'),
      icon: TriangleAlert,
    });
  }

  return (
    <QueryClientProvider client={queryClient}>
      <SettingsProvider onSaveError={showSaveError}>
        <CatalogProvider>
          <SearchProvider>
            <VideosProvider>
              <SongMatchesProvider>
                <FavoritesProvider>
                  <FavoriteLyricsPinner />
                  <PurchaseProvider>
                    <InterstitialProvider>
                      <HistoryProvider>
                        <AccountProvider>
                          <BackupProvider>
                            <QueueProvider>{children}</QueueProvider>
                          </BackupProvider>
                        </AccountProvider>
                      </HistoryProvider>
                    </InterstitialProvider>
                  </PurchaseProvider>
                </FavoritesProvider>
              </SongMatchesProvider>
            </VideosProvider>
          </SearchProvider>
        </CatalogProvider>
      </SettingsProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
