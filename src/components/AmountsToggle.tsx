import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useSettings, useStores } from '../hooks/useStores';
import { IconButton } from './Button';

export const AmountsToggle = memo(function Toggle() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { perform } = useAction();
  const hidden = useSettings(stored => stored.hideAmounts);
  return (
    <IconButton
      icon={hidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(hidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
      onPress={() => perform(() => settings.save({ hideAmounts: !hidden }))}
    />
  );
});
