import { Screen } from '../../components/Screen';

export default function Paywall() {
  return <Screen title='Paywall' />;
}
