import { Screen } from '../../components/Screen';

export default function TradeForm() {
  return <Screen title='TradeForm' />;
}
