import { Screen } from '../../components/Screen';

export default function CoinTax() {
  return <Screen title='CoinTax' />;
}
