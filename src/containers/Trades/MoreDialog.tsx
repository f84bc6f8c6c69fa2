import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ProTag } from '../../components/ProTag';
import { Row } from '../../components/Row';
import { Icon } from '../../styles';

interface MoreDialogProps {
  onSelect: () => void;
  onExport: () => void;
  onTokenChange: () => void;
  onClose: () => void;
}

export function MoreDialog({
  onSelect,
  onExport,
  onTokenChange,
  onClose,
}: MoreDialogProps) {
  const { t } = useTranslation();
  const closeAnd = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Dialog title={t('trades.more')} onClose={onClose}>
      <RowGroup>
        <Row
          title={t('trades.select.start')}
          subtitle={t('trades.select.startHint')}
          tag={<ProTag />}
          leading={<Icon name='checkbox-multiple-marked-outline' />}
          onPress={closeAnd(onSelect)}
        />
        <Row
          title={t('trades.export')}
          subtitle={t('trades.exportHint')}
          tag={<ProTag />}
          leading={<Icon name='export-variant' />}
          onPress={closeAnd(onExport)}
        />
        <Row
          title={t('trades.token.title')}
          subtitle={t('trades.token.menuHint')}
          leading={<Icon name='autorenew' />}
          onPress={closeAnd(onTokenChange)}
        />
      </RowGroup>
    </Dialog>
  );
}
