import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Select } from '../../components/Select';
import { useAction } from '../../hooks/useAction';
import { useSettings, useStores } from '../../hooks/useStores';
import { REFRESH_SECONDS, THEMES, type Settings } from '../../stores/settings';
import { Text } from '../../styles';

export function Display() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { perform } = useAction();
  const chosen = useSettings(state => state);
  const save = (patch: Partial<Settings>) =>
    perform(() => settings.save(patch));

  return (
    <RowGroup>
      <Row
        brief
        title={t('settings.currency')}
        trailing={<Text tone='muted'>{t('settings.rupee')}</Text>}
      />
      <Row
        brief
        title={t('settings.theme')}
        trailing={
          <Select
            label={t('settings.theme')}
            options={THEMES.map(value => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={chosen.theme}
            onChange={theme => save({ theme })}
          />
        }
      />
      <Row
        brief
        title={t('settings.refresh')}
        trailing={
          <Select<number>
            label={t('settings.refresh')}
            options={REFRESH_SECONDS.map(value => ({
              value,
              label: t('settings.every', { count: value / 60 }),
            }))}
            value={chosen.pricesRefreshSec}
            onChange={pricesRefreshSec => save({ pricesRefreshSec })}
          />
        }
      />
    </RowGroup>
  );
}
