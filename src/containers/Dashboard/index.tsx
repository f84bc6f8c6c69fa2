import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/Button';
import { NoTrades } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';

export default function Dashboard() {
  const navigation = useNavigation();
  return (
    <Screen
      title='Dashboard'
      leave='tab'
      actions={
        <IconButton
          icon='cog-outline'
          label='Settings'
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <Body>
        <NoTrades />
      </Body>
    </Screen>
  );
}
