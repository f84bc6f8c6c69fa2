import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Button } from '../../components/Button';
import { FormDialog } from '../../components/Discard';
import { Notice } from '../../components/Notice';
import { Line } from '../../components/Row';
import { Select } from '../../components/Select';
import {
  GENERIC_FIELDS,
  isUsableMapping,
  withColumn,
  type ColumnMapping,
} from '../../core/import';
import { Text } from '../../styles';

interface MappingDialogProps {
  header: string[];
  initial: ColumnMapping;
  onUse: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

export function MappingDialog({
  header,
  initial,
  onUse,
  onClose,
}: MappingDialogProps) {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(initial);
  const options = [
    { value: '', label: t('imports.mapping.none') },
    ...header.map(name => ({ value: name, label: name })),
  ];
  const isUsable = isUsableMapping(mapping);
  return (
    <FormDialog
      isDirty={!shallow(mapping, initial)}
      title={t('imports.mapping.title')}
      onClose={onClose}>
      <Text tone='muted'>{t('imports.mapping.hint')}</Text>
      {GENERIC_FIELDS.map(field => (
        <Line key={field} label={t(`imports.mapping.field.${field}`)}>
          <Select
            label={t(`imports.mapping.field.${field}`)}
            options={options}
            value={mapping[field] ?? ''}
            onChange={name => setMapping(withColumn(mapping, field, name))}
          />
        </Line>
      ))}
      {isUsable ? null : <Notice text={t('imports.mapping.needed')} />}
      <Button
        label={t('imports.mapping.use')}
        disabled={!isUsable}
        onPress={() => {
          onClose();
          onUse(mapping);
        }}
      />
    </FormDialog>
  );
}
