import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { fieldBox } from '../../components/Field';
import { LONGEST_SEARCH } from '../../core/trades';
import { useColors } from '../../styles';

interface SearchBarProps {
  value: string;
  onChange: (search: string) => void;
}

export function SearchBar({ value, onChange }: SearchBarProps) {
  const { t } = useTranslation();
  return (
    <View className='bg-surface px-4 pb-1'>
      <TextInput
        autoFocus
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='search'
        maxLength={LONGEST_SEARCH}
        aria-label={t('trades.filter.search')}
        placeholder={t('trades.filter.searchHint')}
        placeholderTextColor={useColors().muted}
        value={value}
        onChangeText={onChange}
        className={clsx(fieldBox(), 'font-text text-[16px] text-ink')}
      />
    </View>
  );
}
