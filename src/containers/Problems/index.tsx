import { Screen } from '../../components/Screen';

export default function Problems() {
  return <Screen title='Problems' />;
}
