import { Screen } from '../../components/Screen';

export default function ImportHistory() {
  return <Screen title='ImportHistory' />;
}
