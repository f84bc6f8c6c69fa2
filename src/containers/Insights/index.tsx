import { Screen } from '../../components/Screen';

export default function Insights() {
  return <Screen title='Insights' />;
}
