import { Screen } from '../../components/Screen';

export default function CoinDetail() {
  return <Screen title='CoinDetail' />;
}
