import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Choice';
import { Labelled } from '../../../components/Field';
import { ProTag } from '../../../components/ProTag';
import { Line } from '../../../components/Row';
import {
  headerKey,
  withAnswers,
  withMatching,
  type Matching,
  type Question,
  type ReadChoices,
  type ReadTable,
} from '../../../core/import/reading';
import { UNNAMED_EXCHANGE } from '../../../core/trades';
import { tableName } from '../../../i18n/readingText';
import { Text } from '../../../styles';
import { AnswerChips } from './AnswerChips';
import { ExchangeDialog } from './ExchangeDialog';
import { MappingDialog } from './MappingDialog';
import type { ChoicesProps } from './props';

interface ColumnsProps {
  table: ReadTable;
  onSave: (header: string[], matching: Matching) => void;
}

const QUESTIONS: Question[] = ['dateOrder', 'direction', 'tax'];

/** How one table was read, and the ways to have it read otherwise. */
export function Columns<Choices extends ReadChoices>({
  table,
  choices,
  onChoices,
  onSave,
}: ColumnsProps & ChoicesProps<Choices>) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'mapping' | 'exchange'>();
  const { layout, settings, unknownColumns } = table;
  const answered = choices.answers?.[table.key];
  const isMatched = choices.matchings?.[headerKey(table.header)] !== undefined;
  const matching = {
    ...table.matching,
    exchange: settings.exchange ?? table.matching.exchange,
  };
  const exchange = settings.exchange || UNNAMED_EXCHANGE;
  const close = () => setDialog(undefined);

  return (
    <Card className='gap-2'>
      <View>
        <Text font='bold'>{tableName(table)}</Text>
        <Text size={12} tone='muted'>
          {t('reading.table.readAs', {
            source: layout.source,
            report: layout.report,
          })}
        </Text>
        {unknownColumns.length > 0 ? (
          <Text size={12} tone='muted'>
            {t('reading.table.unknownColumns', {
              names: unknownColumns.join(', '),
            })}
          </Text>
        ) : null}
      </View>
      {settings.dateOrder === 'monthFirst' && !answered?.dateOrder ? (
        <Text>{t('reading.table.monthFirst')}</Text>
      ) : null}
      {QUESTIONS.filter(question => answered?.[question]).map(question => (
        <Labelled key={question} label={t(`reading.answered.${question}`)}>
          <AnswerChips
            question={question}
            given={answered}
            onAnswer={answers =>
              onChoices(withAnswers(choices, table, answers))
            }
          />
        </Labelled>
      ))}
      {table.lacksExchange ? (
        <Line
          label={t('reading.table.exchange')}
          hint={t('reading.table.exchangeHint')}>
          <Chip
            label={exchange}
            spokenLabel={`${t('reading.table.exchange')}: ${exchange}`}
            icon='menu-down'
            onPress={() => setDialog('exchange')}
          />
        </Line>
      ) : null}
      <View className='flex-row flex-wrap items-center gap-2'>
        <Button
          kind='tinted'
          label={t('reading.mapping.title')}
          onPress={() => setDialog('mapping')}
        />
        {isMatched ? (
          <>
            <Button
              kind='tinted'
              label={t('reading.mapping.save')}
              onPress={() => onSave(table.header, matching)}
            />
            <ProTag />
          </>
        ) : null}
      </View>
      {dialog === 'mapping' ? (
        <MappingDialog
          table={{ ...table, matching }}
          onUse={chosen => onChoices(withMatching(choices, table, chosen))}
          onClose={close}
        />
      ) : null}
      {dialog === 'exchange' ? (
        <ExchangeDialog
          initial={settings.exchange ?? ''}
          onUse={name =>
            onChoices(withAnswers(choices, table, { exchange: name }))
          }
          onClose={close}
        />
      ) : null}
    </Card>
  );
}
