import { Screen } from '../../components/Screen';

export default function Reminders() {
  return <Screen title='Reminders' />;
}
