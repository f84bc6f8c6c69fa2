import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardSlice } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { SampleBanner } from '../../components/SampleBanner';
import { Stack } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import { isSmall, stakeOf } from '../../core/checks';
import { formatInr } from '../../core/format';
import { useChecks } from '../../hooks/useChecks';
import { counted } from '../../i18n/counted';
import type { Check, CheckScope } from '../../models/checks';
import { Icon } from '../../styles';
import { CheckDialog, MarkedDialog } from './CheckDialog';
import { CheckRow, RowIcon } from './CheckRow';
import { SmallDialog } from './SmallDialog';
import { Suggestion } from './Suggestion';

type Item = Check | 'small' | 'checked';

type Opened = 'small' | { id: string; startsAtCauses?: boolean };

/** The largest thing to check with its likeliest cause, then the rest as rows. */
export function List({ year, coinId }: CheckScope) {
  const { t } = useTranslation();
  const { open, checked } = useChecks({ year, coinId });
  const [showsSmall, setShowsSmall] = useState(false);
  const [showsChecked, setShowsChecked] = useState(false);
  const [opened, setOpened] = useState<Opened>();
  const close = () => setOpened(undefined);

  const { large, small, smallStake } = useMemo(() => {
    const groups = { large: [] as Check[], small: [] as Check[] };
    open.forEach(check =>
      groups[isSmall(check) ? 'small' : 'large'].push(check),
    );
    return { ...groups, smallStake: stakeOf(groups.small) };
  }, [open]);
  const [first] = large;
  const items = useMemo(
    () =>
      (large.slice(1) as Item[]).concat(
        small.length > 0 ? 'small' : [],
        showsSmall ? small : [],
        checked.length > 0 ? 'checked' : [],
        showsChecked ? checked : [],
      ),
    [checked, large, showsChecked, showsSmall, small],
  );

  const renderRow = (item: Item) =>
    item === 'small' ? (
      <Row
        leading={<RowIcon name='broom' />}
        title={t('checks.small.title', counted(small.length))}
        subtitle={t('checks.small.total', {
          amount: formatInr(smallStake, { precision: 'rupees' }),
        })}
        trailing={<Icon name='chevron-right' size={20} />}
        onPress={() => setOpened('small')}
      />
    ) : item === 'checked' ? (
      <Row
        leading={<RowIcon name='check-circle-outline' />}
        title={t('checks.checked', counted(checked.length))}
        trailing={
          <Icon name={showsChecked ? 'chevron-up' : 'chevron-down'} size={20} />
        }
        expanded={showsChecked}
        onPress={() => setShowsChecked(!showsChecked)}
      />
    ) : (
      <CheckRow
        check={item}
        withLead={!checked.includes(item)}
        onPress={() => setOpened({ id: item.id })}
      />
    );

  const picked = opened === 'small' ? undefined : opened;
  const isPicked = ({ id }: Check) => id === picked?.id;
  const fixing = picked && open.find(isPicked);
  const marked = picked && checked.find(isPicked);
  return (
    <>
      <CardList
        data={items}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => (typeof item === 'string' ? item : 'check')}
        renderRow={renderRow}
        ListHeaderComponent={
          <Stack>
            <SampleBanner />
            {first ? (
              <CardSlice first last>
                <CheckRow check={first} />
                <View className='gap-3 px-4 pb-4'>
                  <Suggestion
                    key={first.id}
                    check={first}
                    onSomethingElse={() =>
                      setOpened({ id: first.id, startsAtCauses: true })
                    }
                  />
                </View>
              </CardSlice>
            ) : open.length > 0 ? null : (
              <EmptyState
                icon='check-circle-outline'
                title={t('checks.none')}
                text={
                  year === undefined
                    ? t('checks.noneHint')
                    : t('checks.noneInYear', { year: yearLabel(year) })
                }
              />
            )}
          </Stack>
        }
      />
      {opened === 'small' && small.length > 0 ? (
        <SmallDialog
          year={year}
          coinId={coinId}
          count={small.length}
          onShowEach={() => {
            setShowsSmall(true);
            close();
          }}
          onClose={close}
        />
      ) : fixing ? (
        <CheckDialog
          check={fixing}
          startsAtCauses={picked.startsAtCauses}
          onClose={close}
        />
      ) : marked ? (
        <MarkedDialog check={marked} onClose={close} />
      ) : null}
    </>
  );
}
