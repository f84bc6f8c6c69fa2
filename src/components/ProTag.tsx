import { useTranslation } from 'react-i18next';
import { useIsPro } from '../hooks/useStores';
import { Tag } from './Row';

/** Marks a locked entry. Nothing with Pro. */
export function ProTag({ className }: { className?: string }) {
  const { t } = useTranslation();
  return useIsPro() ? null : (
    <Tag label={t('pro.name')} className={className} />
  );
}
