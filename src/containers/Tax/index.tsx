import { Screen } from '../../components/Screen';

export default function Tax() {
  return <Screen title='Tax' leave='tab' />;
}
