import { Screen } from '../../components/Screen';

export default function Simulator() {
  return <Screen title='Simulator' />;
}
