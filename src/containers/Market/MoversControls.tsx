import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '../../components/Choice';
import { SIDES, WINDOWS, type MoversChoice } from '../../core/market/movers';

export interface MoversProps {
  choice: MoversChoice;
  onChange: (choice: MoversChoice) => void;
}

export function MoversControls({ choice, onChange }: MoversProps) {
  const { t } = useTranslation();
  return (
    <View className='flex-row flex-wrap justify-between'>
      <Chips
        label={t('market.movers.side.label')}
        options={SIDES.map(value => ({
          value,
          label: t(`market.movers.side.${value}`),
        }))}
        value={choice.side}
        onChange={side => onChange({ ...choice, side })}
      />
      <Chips
        compact
        label={t('market.movers.window.label')}
        options={WINDOWS.map(value => ({
          value,
          label: t(`market.movers.window.${value}`),
        }))}
        value={choice.window}
        onChange={window => onChange({ ...choice, window })}
      />
    </View>
  );
}
