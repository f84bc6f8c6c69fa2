import { Screen } from '../../components/Screen';

export default function AdvancedReport() {
  return <Screen title='AdvancedReport' />;
}
