import { Screen } from '../../components/Screen';

export default function Market() {
  return <Screen title='Market' leave='tab' />;
}
