import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Stack } from './Screen';

/** The foot of a list that is read some hundreds of rows at a time. */
export function ShowMore({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <Stack>
      {onPress ? (
        <Button kind='secondary' label={t('imports.more')} onPress={onPress} />
      ) : null}
    </Stack>
  );
}
