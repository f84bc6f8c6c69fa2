import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from './toast';

/** Opens a page outside the app, or says that it could not. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  return url =>
    Linking.openURL(url).catch(() =>
      showToast({ text: t('pro.linkFailed', { url }), isError: true }),
    );
}
