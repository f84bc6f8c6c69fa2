import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';

export default function Settings() {
  const navigation = useNavigation();
  return (
    <Screen title='Settings'>
      <Body>
        <RowGroup>
          <Row
            title='Backup and restore'
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
      </Body>
    </Screen>
  );
}
