import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { problemsIn } from '../core/tax';
import { useLedger } from '../hooks/useStores';
import { counted } from '../i18n/counted';
import type { TaxYear } from '../models/book';
import { Notice } from './Notice';

/** Leads to the problems that change the tax. Nothing when there are none. */
export function ProblemBanner({
  coinId,
  year,
}: {
  coinId?: string;
  year?: TaxYear;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const books = useLedger(ledger => ledger.coins);
  const problems = useMemo(
    () => problemsIn(books, coinId, year),
    [books, coinId, year],
  );
  const worst =
    problems.find(({ kind }) => kind === 'missing_buy_history') ?? problems[0];
  return worst ? (
    <Notice
      title={t(`tax.problems.${worst.kind}`)}
      text={`${t('tax.problems.banner', counted(problems.length))} ${t(
        'tax.problems.bannerHint',
      )}`}
      action={{
        label: t('tax.problems.review'),
        onPress: () => navigation.navigate('Problems', { coinId }),
      }}
    />
  ) : null;
}
