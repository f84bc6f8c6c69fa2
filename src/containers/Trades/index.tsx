import { Screen } from '../../components/Screen';

export default function Trades() {
  return <Screen title='Trades' leave='tab' />;
}
