import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { CoinBadge } from '../../components/CoinBadge';
import { EmptyState } from '../../components/EmptyState';
import { ImportGapNotice } from '../../components/ImportGapNotice';
import { Money } from '../../components/Money';
import { Row } from '../../components/Row';
import { Body, Screen, Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { rankProblems } from '../../core/tax';
import { useBooks } from '../../hooks/useBooks';
import { useWork } from '../../hooks/useWork';
import type { Problem } from '../../models/book';
import type { RootParams } from '../../models/routes';
import { Text } from '../../styles';
import { ClearSmall } from './ClearSmall';
import { FixDialog } from './FixDialog';
import { problemText } from './problemText';

export default function Problems() {
  const { t } = useTranslation();
  const coinId = useRoute<RouteProp<RootParams, 'Problems'>>().params?.coinId;
  const books = useBooks();
  const problems = useWork(
    useCallback(
      () => rankProblems(books ?? new Map(), coinId),
      [books, coinId],
    ),
  );
  const [fixing, setFixing] = useState<Problem>();

  return (
    <Screen title={t('tax.problems.title')}>
      {!books || !problems ? (
        <Body>
          <SkeletonRows count={3} />
        </Body>
      ) : problems.length === 0 ? (
        <EmptyState
          icon='check-circle-outline'
          title={t('tax.problems.none')}
          text={t('tax.problems.noneHint')}
        />
      ) : (
        <CardList
          data={problems}
          keyExtractor={problem => problem.trade.id}
          ListHeaderComponent={
            <Stack>
              <Text tone='muted'>{t('tax.problems.intro')}</Text>
              <ImportGapNotice />
              <ClearSmall problems={problems} />
            </Stack>
          }
          renderRow={problem => (
            <Row
              leading={
                <CoinBadge
                  coinId={problem.trade.coinId}
                  symbol={problem.trade.symbol}
                />
              }
              title={t(`tax.problems.${problem.kind}`)}
              subtitle={problemText(problem)}
              trailing={
                <>
                  <Money amount={problem.atStake} />
                  <Text size={12} tone='muted'>
                    {t('tax.problems.atStake')}
                  </Text>
                </>
              }
              onPress={() => setFixing(problem)}
            />
          )}
        />
      )}
      {fixing ? (
        <FixDialog problem={fixing} onClose={() => setFixing(undefined)} />
      ) : null}
    </Screen>
  );
}
