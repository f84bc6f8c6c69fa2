import { Screen } from '../../components/Screen';

export default function ScheduleVda() {
  return <Screen title='ScheduleVda' />;
}
